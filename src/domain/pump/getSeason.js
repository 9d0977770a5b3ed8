import { parseISO } from 'date-fns/parseISO';

// January first.
const NORTHERN_SEASONS = [
  'winter',
  'winter',
  'cool',
  'mild',
  'mild',
  'summer',
  'summer',
  'summer',
  'mild',
  'mild',
  'cool',
  'winter',
];

/** Uses the forecast high when there is one, and otherwise the local month and the hemisphere. */
export function getSeason({ forecastHighC, date, lat }) {
  if (forecastHighC == null) {
    const monthIndex = (typeof date === 'string' ? parseISO(date) : date).getMonth();
    return NORTHERN_SEASONS[lat < 0 ? (monthIndex + 6) % 12 : monthIndex];
  }
  if (forecastHighC < 10) return 'winter';
  if (forecastHighC < 20) return 'cool';
  return forecastHighC <= 27 ? 'mild' : 'summer';
}
