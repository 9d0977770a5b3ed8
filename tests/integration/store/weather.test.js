import { createPool, getTimestamp, NOW, POOL_ID } from '../../../dev/scenarios/factories';
import { selectPumpDay } from '../../../src/store/selectors/poolSelectors';
import { updatePool } from '../../../src/store/thunks/poolThunks';
import { refreshWeather, updatePumpPlan } from '../../../src/store/thunks/pumpThunks';
import { createTestStore } from '../../utils/store';

const data = { pools: [createPool({ lat: 33.4484, lon: -112.074 })] };

async function createStoreWithForecast(highsC) {
  const store = await createTestStore(data);
  store.weatherSource.highsC = highsC;
  await store.dispatch(refreshWeather(POOL_ID));
  return store;
}

test('the request carries coordinates rounded to two decimals', async () => {
  const { weatherSource } = await createStoreWithForecast([15]);

  expect(weatherSource.requests).toEqual([{ lat: 33.45, lon: -112.07 }]);
});

test('a partial forecast is averaged over the days that it has', async () => {
  const { selectForPool } = await createStoreWithForecast([10, null, undefined, NaN, 20]);

  expect(selectForPool(selectPumpDay)).toMatchObject({
    source: 'forecast',
    forecastHighC: 15,
    season: 'cool',
  });
});

test('an empty forecast leaves the calendar in charge', async () => {
  const { selectForPool } = await createStoreWithForecast([]);

  expect(selectForPool(selectPumpDay)).toMatchObject({ source: 'calendar', season: 'summer' });
});

test('a failing forecast keeps the cache', async () => {
  const { weatherSource, dispatch, selectForPool } = await createStoreWithForecast([15]);
  weatherSource.behavior = 'fail';

  await dispatch(refreshWeather(POOL_ID));

  expect(selectForPool(selectPumpDay).forecastHighC).toBe(15);
});

test('a slow forecast is given up after 10 s', async () => {
  const { weatherSource, store } = await createTestStore(data);
  weatherSource.behavior = 'hang';

  const refresh = store.dispatch(refreshWeather(POOL_ID));
  await jest.advanceTimersByTimeAsync(10000);

  expect(await refresh).toBe(false);
});

test('a cache of exactly 3 days counts its remaining days', async () => {
  const { clock, selectForPool } = await createStoreWithForecast([40, 40, 40, 12, 14]);

  clock.advanceHours(72);

  expect(selectForPool(selectPumpDay).forecastHighC).toBe(13);
});

test('a stale cache falls back to the calendar', async () => {
  const { clock, selectForPool } = await createStoreWithForecast([15, 15, 15, 15, 15]);

  clock.advanceHours(73);

  expect(selectForPool(selectPumpDay).source).toBe('calendar');
});

test('a changed location drops the cache', async () => {
  const { dispatch, getState } = await createStoreWithForecast([15]);

  await dispatch(updatePool(POOL_ID, { lat: 48 }));

  expect(getState().weatherCaches).toEqual([]);
});

test.each([
  [-6, 'typed'],
  [-7, 'calendar'],
])('a high typed on day %d leaves the source "%s"', async (dayOffset, expectedSource) => {
  const typedHigh = { highC: 15, enteredAt: getTimestamp(dayOffset) };

  const { selectForPool } = await createTestStore(
    { pools: [createPool({ typedHigh })] },
    { now: NOW },
  );

  expect(selectForPool(selectPumpDay).source).toBe(expectedSource);
});

test('usage and start time carry over to the next day, and an override does not', async () => {
  const { clock, dispatch, selectForPool } = await createTestStore();
  await dispatch(updatePumpPlan(POOL_ID, { usage: 'heavy', startTime: '20:00', overrideHours: 3 }));

  clock.advanceHours(24);

  expect(selectForPool(selectPumpDay)).toMatchObject({
    usage: 'heavy',
    startTime: '20:00',
    hours: 9.5,
  });
});
