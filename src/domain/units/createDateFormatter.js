import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { toLocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
// No time zone changes its offset on this date, so every time of day exists on it.
const REFERENCE_DATE_KEY = '2026-01-20';

/** The app's text is English; the region sets the day-month order and the clock format. */
export function createDateFormatter({ isMonthFirst, uses24HourClock }) {
  const formatTime = (instant) => format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
  const formatMonthDay = (instant) => format(instant, isMonthFirst ? 'MMM d' : 'd MMM');
  const formatFullDate = (instant) => format(instant, isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy');

  /** Returns "Jul 14", with the year when it is not the year of `now`. */
  function formatDate(instant, now) {
    const isCurrentYear = new Date(instant).getFullYear() === new Date(now).getFullYear();
    return isCurrentYear ? formatMonthDay(instant) : formatFullDate(instant);
  }

  /** Returns "Today", "Yesterday", "Tomorrow" or "Wed, Jul 14". */
  function formatDay(instant, now) {
    const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now)];
    return relativeName ?? `${format(instant, 'EEE')}, ${formatDate(instant, now)}`;
  }

  /** Returns "today, 8:12 AM" or "Jul 14, 8:12 AM", for use inside a sentence. */
  function formatMoment(instant, now) {
    const relativeName = RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, now)];
    return `${relativeName?.toLowerCase() ?? formatDate(instant, now)}, ${formatTime(instant)}`;
  }

  /** Returns "Today, 8:12 AM" or "Jul 14, 8:12 AM". */
  function formatDayTime(instant, now) {
    return formatMoment(instant, now).replace(/^./, (letter) => letter.toUpperCase());
  }

  function formatAge(instant, now) {
    const dayCount = differenceInCalendarDays(now, instant);
    if (dayCount <= 0) return 'earlier today';
    if (dayCount < 60) return `${formatCount(dayCount, 'day')} ago`;
    return `${formatCount(Math.floor(dayCount / 30), 'month')} ago`;
  }

  return {
    formatTime,
    formatMonthDay,
    formatFullDate,
    formatDate,
    formatDay,
    formatMoment,
    formatAge,
    formatDayTime,
    formatWeekday: (instant) => format(instant, 'EEE'),
    formatMonth: (instant) => format(instant, 'MMM'),
    formatTimeOfDay: (timeOfDay) => formatTime(toLocalDate(REFERENCE_DATE_KEY, timeOfDay)),
    formatHour: (hour) =>
      format(toLocalDate(REFERENCE_DATE_KEY, `${hour}:00`), uses24HourClock ? 'HH:mm' : 'h a'),
  };
}
