import { shiftDateKey, toDateKey } from '../../src/utils/dates';

/** @param {'succeed' | 'fail' | 'hang'} behavior */
function createResponse(behavior, value) {
  if (behavior === 'hang') return new Promise(() => {});
  return behavior === 'fail'
    ? Promise.reject(new Error('Injected network error'))
    : Promise.resolve(value);
}

export function createFakeWeatherSource(clock) {
  const source = {
    behavior: 'succeed',
    highsC: [31, 32, 30, 29, 31, 33, 31],
    requests: [],
    getDailyHighs(lat, lon) {
      source.requests.push({ lat, lon });
      const todayKey = toDateKey(clock.getNow());
      return createResponse(
        source.behavior,
        source.highsC.map((maxC, index) => ({ date: shiftDateKey(todayKey, index), maxC })),
      );
    },
  };
  return source;
}

export function createFakeInsightSource() {
  const source = {
    behavior: 'succeed',
    text: 'Your pH drifts upward between tests while chlorine holds steady. Testing a day sooner would catch it while the correction is still small.',
    requests: [],
    summarize(request) {
      source.requests.push(request);
      return createResponse(source.behavior, source.text);
    },
  };
  return source;
}
