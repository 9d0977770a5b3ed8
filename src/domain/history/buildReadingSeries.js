import { formatCount } from '../../utils/text';
import { formatReading, PARAMETERS } from '../chemistry/parameters';
import { getRanges } from '../chemistry/ranges';
import { getReadingStatus, isOutOfRange } from '../chemistry/readingStatus';

// Room above and below, as fractions of the band's height and of the whole span.
const BAND_PADDING = 0.4;
const DOMAIN_PADDING = 0.06;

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
  const values = points.map(({ value }) => value);
  const lowest = Math.min(min - (max - min) * BAND_PADDING, ...values);
  const highest = Math.max(max + (max - min) * BAND_PADDING, ...values);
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
