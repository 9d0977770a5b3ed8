import { addDays } from 'date-fns/addDays';

// A date key is a local calendar date, "yyyy-MM-dd". A time of day is a local time, "HH:mm".

export const MS_PER_MINUTE = 60 * 1000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const MINUTES_PER_DAY = 24 * 60;

function padNumber(value) {
  return String(value).padStart(2, '0');
}

export function toDateKey(instant) {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padNumber(date.getMonth() + 1)}-${padNumber(date.getDate())}`;
}

export function toTimeOfDay(instant) {
  const date = new Date(instant);
  return `${padNumber(date.getHours())}:${padNumber(date.getMinutes())}`;
}

export function toMinuteOfDay(timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * 60 + minutes;
}

export function toLocalDate(dateKey, timeOfDay = '00:00') {
  const [year, month, day] = dateKey.split('-').map(Number);
  return new Date(year, month - 1, day, 0, toMinuteOfDay(timeOfDay));
}

export function shiftDateKey(dateKey, dayCount) {
  return toDateKey(addDays(toLocalDate(dateKey, '12:00'), dayCount));
}

/** Returns the ISO timestamp that lies `durationMs` after `instant`. */
export function shiftTimestamp(instant, durationMs) {
  return new Date(new Date(instant).getTime() + durationMs).toISOString();
}

/** Returns the ISO timestamp that lies `dayCount` × 24 h before `instant`. */
export function getWindowStart(instant, dayCount) {
  return shiftTimestamp(instant, -dayCount * MS_PER_DAY);
}

export function getElapsedDays(start, end) {
  return (new Date(end) - new Date(start)) / MS_PER_DAY;
}
