import { getFieldSchemas } from '../../schemas';
import { getElapsedDays, shiftDateKey, toDateKey } from '../../utils/dates';
import { calculateMean, roundTo } from '../../utils/numbers';

const DAILY_HIGHS_SCHEMA = getFieldSchemas('weatherCaches').dailyHighs;
const CACHE_LIFETIME_DAYS = 3;
export const TYPED_HIGH_LIFETIME_DAYS = 7;

/** Keeps the days of the coming week for which a weather source gave a plausible high. */
export function extractDailyHighs(sourceDays, now) {
  const { minimum, maximum } = DAILY_HIGHS_SCHEMA.items.properties.maxC;
  return Array.from({ length: DAILY_HIGHS_SCHEMA.maxItems }, (_, index) => {
    const date = shiftDateKey(toDateKey(now), index);
    return { date, maxC: sourceDays.find((day) => day?.date === date)?.maxC };
  }).filter(({ maxC }) => Number.isFinite(maxC) && maxC >= minimum && maxC <= maximum);
}

/** Returns the high that sets the season, and its `source`: 'typed', 'forecast' or 'calendar'. */
export function getForecastHigh({ pool, weatherCache, now }) {
  const { typedHigh } = pool;
  if (typedHigh && getElapsedDays(typedHigh.enteredAt, now) < TYPED_HIGH_LIFETIME_DAYS) {
    return { source: 'typed', forecastHighC: typedHigh.highC, sourceAt: typedHigh.enteredAt };
  }

  const isCacheFresh =
    weatherCache && getElapsedDays(weatherCache.fetchedAt, now) <= CACHE_LIFETIME_DAYS;
  const remainingDays = isCacheFresh
    ? weatherCache.dailyHighs.filter(({ date }) => date >= toDateKey(now))
    : [];
  if (remainingDays.length === 0) return { source: 'calendar' };

  const forecastHighC = roundTo(calculateMean(remainingDays.map(({ maxC }) => maxC)), 6);
  return { source: 'forecast', forecastHighC, sourceAt: weatherCache.fetchedAt };
}
