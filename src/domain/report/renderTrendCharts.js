import { markup } from './markup';
import { takeWhile } from '../../utils/collections';
import { getElapsedDays, getWindowStart } from '../../utils/dates';
import { roundTo } from '../../utils/numbers';
import { PARAMETERS } from '../chemistry/parameters';
import { listRangeParams } from '../chemistry/ranges';
import { isOutOfRange } from '../chemistry/readingStatus';
import { buildReadingSeries } from '../history/buildReadingSeries';

const TREND_DAYS = 90;
const PLOT = { left: 34, top: 6, width: 180, height: 84 };
const MIN_LABEL_GAP = 9;

function renderChart({ param, points, band, domain }, { startAt, endAt }, formatter) {
  const spanDays = getElapsedDays(startAt, endAt);
  const getX = (takenAt) => {
    const fraction = spanDays === 0 ? 0.5 : getElapsedDays(startAt, takenAt) / spanDays;
    return roundTo(PLOT.left + fraction * PLOT.width, 1);
  };
  const getY = (value) =>
    roundTo(PLOT.top + (PLOT.height * (domain[1] - value)) / (domain[1] - domain[0]), 1);

  const values = points.map(({ value }) => value);
  const labelValues = [band.min, band.max];
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  if (getY(lowest) - getY(band.min) > MIN_LABEL_GAP) labelValues.push(lowest);
  if (getY(band.max) - getY(highest) > MIN_LABEL_GAP) labelValues.push(highest);

  const renderLabel = (value) =>
    markup`<text x="${PLOT.left - 6}" y="${getY(value) + 3}" text-anchor="end">${formatter.formatNumber(value)}</text>`;
  const renderPoint = ({ takenAt, value, status }) =>
    isOutOfRange(status)
      ? markup`<circle class="outlier" cx="${getX(takenAt)}" cy="${getY(value)}" r="2.8"/>`
      : markup`<circle cx="${getX(takenAt)}" cy="${getY(value)}" r="1.6"/>`;

  return markup`<figure>
    <figcaption>${PARAMETERS[param].label}</figcaption>
    <svg viewBox="0 0 220 108">
      <rect x="${PLOT.left}" y="${getY(band.max)}" width="${PLOT.width}" height="${getY(band.min) - getY(band.max)}"/>
      <polyline points="${points.map(({ takenAt, value }) => `${getX(takenAt)},${getY(value)} `)}"/>
      ${points.map(renderPoint)}${labelValues.map(renderLabel)}
      <text x="${PLOT.left}" y="105">${formatter.formatMonthDay(startAt)}</text>
      <text x="${PLOT.left + PLOT.width}" y="105" text-anchor="end">${formatter.formatMonthDay(endAt)}</text>
    </svg>
  </figure>`;
}

/** Charts the 90 days up to the latest test. `tests` is newest first. */
export function renderTrendCharts({ pool, tests, formatter }) {
  if (tests.length < 2) return null;
  const windowStart = getWindowStart(tests[0].takenAt, TREND_DAYS);
  const chartedTests = takeWhile(tests, ({ takenAt }) => takenAt >= windowStart);
  const timeSpan = {
    startAt: chartedTests[chartedTests.length - 1].takenAt,
    endAt: tests[0].takenAt,
  };
  const charts = listRangeParams(pool)
    .map((param) => buildReadingSeries(chartedTests, pool, param))
    .filter(({ points }) => points.length > 0)
    .map((series) => renderChart(series, timeSpan, formatter));

  return markup`<div class="block">
    <h3>Trends</h3>
    <p class="muted">The gray band is the target. Open circles are out of range.</p>
    <div class="charts">${charts}</div>
  </div>`;
}
