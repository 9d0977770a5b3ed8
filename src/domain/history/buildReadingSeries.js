import { formatCount } from '../../utils/text';
import { formatReading, PARAMETERS } from '../chemistry/parameters';
import { getRanges } from '../chemistry/ranges';
import { getReadingStatus, isOutOfRange } from '../chemistry/readingStatus';

const DOMAIN_PADDING = 0.12;

/**
 * Returns a chart's points (oldest first), its target `band` and a `domain` that holds both.
 * `tests` is newest first. Total chlorine has no band: it is judged against free chlorine.
 */
export function buildReadingSeries(tests, pool, param) {
  const ranges = getRanges(pool);
  const points = tests
    .filter((test) => test[param] != null)
    .map((test) => ({
      takenAt: test.takenAt,
      value: test[param],
      status: getReadingStatus(param, test, ranges),
    }))
    .reverse();

  const band = ranges[param];
  const { min, max } = band ?? ranges.fc;
  const lowest = points.reduce((limit, { value }) => Math.min(limit, value), min);
  const highest = points.reduce((limit, { value }) => Math.max(limit, value), max);
  const padding = (highest - lowest) * DOMAIN_PADDING;
  return { param, points, band, domain: [Math.max(0, lowest - padding), highest + padding] };
}

/** Returns the chart as text, for screen readers. */
export function describeSeries({ param, points }, dayCount, formatter) {
  const title = `${PARAMETERS[param].label} over ${dayCount} days`;
  if (points.length === 0) return `${title}: no readings.`;

  const values = points.map(({ value }) => value);
  const [lowest, highest, latest] = [
    Math.min(...values),
    Math.max(...values),
    values[values.length - 1],
  ].map((value) => formatReading(param, value, formatter));
  const outOfRangeCount = points.filter(({ status }) => isOutOfRange(status)).length;
  return `${title}: ${formatCount(points.length, 'reading')}, ${outOfRangeCount} out of range. Lowest ${lowest}, highest ${highest}, latest ${latest}.`;
}
