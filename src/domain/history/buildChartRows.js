import { getElapsedDays, getWindowStart } from '../../utils/dates';

// A tap selects the nearest row, so an empty row this close to a reading would take its taps.
const MIN_EDGE_GAP_FRACTION = 0.04;

/** Returns a row per point, between rows without a value that pin the time axis to the window. */
export function buildChartRows(points, dayCount, now) {
  const startAt = getWindowStart(now, dayCount);
  const hasGap = (from, to) => getElapsedDays(from, to) > dayCount * MIN_EDGE_GAP_FRACTION;
  const rows = [
    ...(hasGap(startAt, points[0].takenAt) ? [{ takenAt: startAt, value: null }] : []),
    ...points,
    ...(hasGap(points[points.length - 1].takenAt, now) ? [{ takenAt: now, value: null }] : []),
  ];
  // The chart spaces strings evenly; only Date values give a time axis.
  return rows.map((row) => ({ ...row, date: new Date(row.takenAt) }));
}
