import { commitRecord } from './commitChanges';
import { roundCoordinates } from '../../domain/pool/roundCoordinates';
import { calculatePumpHours } from '../../domain/pump/calculatePumpHours';
import { extractDailyHighs } from '../../domain/pump/forecast';
import { MS_PER_HOUR, shiftTimestamp } from '../../utils/dates';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { selectPumpDay } from '../selectors/poolSelectors';
import { selectLastPoolRecord, selectPool } from '../selectors/recordSelectors';

const WEATHER_TIMEOUT_MS = 10000;
const WEATHER_REFRESH_INTERVAL_MS = 6 * MS_PER_HOUR;

/** Saves today's PumpPlan with `changes` to its usage, start time or override. */
export function updatePumpPlan(poolId, changes) {
  return (dispatch, getState, { clock, createId }) => {
    const pumpDay = { ...selectPumpDay(getState(), poolId, clock.getNow()), ...changes };
    const { recordId, date, usage, forecastHighC, season, overrideHours, startTime } = pumpDay;
    const recommendedHours = calculatePumpHours({
      ...selectPool(getState(), poolId),
      season,
      usage,
    });
    const fields = {
      date,
      usage,
      forecastHighC,
      season,
      recommendedHours,
      overrideHours,
      startTime,
    };
    dispatch(
      commitRecord('pumpPlans', { id: recordId ?? createId(), poolId, ...fields }, !recordId),
    );
  };
}

/** Resolves to whether a forecast was stored. On any failure the previous cache stays. */
export function refreshWeather(poolId) {
  return async (dispatch, getState, { clock, createId, weatherSource }) => {
    const pool = selectPool(getState(), poolId);
    if (!weatherSource || pool.lat === undefined) return false;

    const { lat, lon } = roundCoordinates(pool);
    const dailyHighs = await runWithTimeout(
      () => weatherSource.getDailyHighs(lat, lon),
      WEATHER_TIMEOUT_MS,
    )
      .then((sourceDays) => extractDailyHighs(sourceDays, clock.getNow()))
      .catch(() => []);

    // The pool may have been moved or deleted during the request.
    const currentPool = selectPool(getState(), poolId);
    if (dailyHighs.length === 0 || currentPool?.lat !== pool.lat || currentPool.lon !== pool.lon)
      return false;

    const cacheId = selectLastPoolRecord(getState(), 'weatherCaches', poolId)?.id;
    const cache = { id: cacheId ?? createId(), poolId, fetchedAt: clock.getNow(), dailyHighs };
    dispatch(commitRecord('weatherCaches', cache, !cacheId));
    return true;
  };
}

export function refreshStaleWeather(poolId) {
  return async (dispatch, getState, { clock }) => {
    const cache = selectLastPoolRecord(getState(), 'weatherCaches', poolId);
    const isFresh =
      cache && shiftTimestamp(cache.fetchedAt, WEATHER_REFRESH_INTERVAL_MS) > clock.getNow();
    if (!isFresh) await dispatch(refreshWeather(poolId));
  };
}
