import { createPool } from '../../../../dev/scenarios/factories';
import { getRanges } from '../../../../src/domain/chemistry/ranges';
import { getReadingStatus } from '../../../../src/domain/chemistry/readingStatus';

test.each([
  ['ph', { ph: 7.2 }, {}, 'ok'],
  ['ph', { ph: 7.8 }, {}, 'ok'],
  ['ph', { ph: 7.1 }, {}, 'low'],
  ['ph', {}, {}, null],
  ['fc', { fc: 0 }, {}, 'low'],
  ['fc', { fc: 1 }, { sanitizer: 'salt' }, 'ok'],
  ['cya', { cya: 40 }, { sanitizer: 'salt' }, 'low'],
  ['ch', { ch: 300 }, { surface: 'fiberglass' }, 'high'],
  ['tc', { fc: 0.6, tc: 1.1 }, {}, 'ok'],
  ['tc', { fc: 0.6, tc: 1.2 }, {}, 'high'],
  ['tc', { fc: 3, tc: 1 }, {}, null],
  ['tc', { tc: 3 }, {}, null],
  ['ph', { ph: 7.1 }, { customRanges: { ph: { min: 7, max: 7.5 } } }, 'ok'],
  ['ph', { ph: 7.6 }, { customRanges: { ph: { min: 7, max: 7.5 } } }, 'high'],
])('%s of %j in pool %j is %s', (param, readings, pool, expectedStatus) => {
  expect(getReadingStatus(param, readings, getRanges(createPool(pool)))).toBe(expectedStatus);
});
