import {
  createDose,
  createPool,
  createTest,
  getTimestamp,
  NOW,
} from '../../../../dev/scenarios/factories';
import { findInsight } from '../../../../src/domain/insights/findInsight';
import { mapKeysToObject } from '../../../../src/utils/collections';
import { usFormatter } from '../../../utils/formatters';

/** `series` maps each param to its readings, oldest first. */
function findInsightText(series, { gapDays = 3, ageDays = 0, pool, treatments = [] } = {}) {
  const params = Object.keys(series);
  const tests = series[params[0]].map((_, index) =>
    createTest({
      takenAt: getTimestamp(-ageDays - index * gapDays),
      ...mapKeysToObject(params, (param) => series[param].at(-1 - index)),
    }),
  );
  return findInsight({
    pool: createPool(pool),
    tests,
    treatments,
    formatter: usFormatter,
    now: NOW,
  })?.text;
}

const tablets = {
  treatments: [createDose({ chemicalKind: 'trichlor', unit: 'lb', at: getTimestamp(-2) })],
};
const saltPool = { pool: { sanitizer: 'salt' } };

test.each([
  ['a steady pH rise', { ph: [7.2, 7.4, 7.6, 7.8] }, {}, 'climbed from 7.2 to 7.8 in 9 days'],
  ['falling alkalinity', { ta: [120, 80, 40] }, {}, 'fell from 120 to 40 in 6 days'],
  [
    'stabilizer rising with tablets',
    { cya: [40, 55, 70] },
    tablets,
    'from 40 to 70 in 6 days, over 1 dose of tablets',
  ],
  ['chlorine that is often low', { fc: [1, 3, 0, 1] }, {}, 'under 2 ppm in 3 of your last 4 tests'],
  [
    'chlorine under 7.5% of CYA',
    { fc: [3, 3, 3], cya: [50, 50, 50] },
    {},
    '50 ppm of stabilizer calls for 3.8',
  ],
  [
    'chlorine under 4.5% of CYA in a salt pool',
    { fc: [2, 2, 2], cya: [60, 60, 60] },
    saltPool,
    'calls for 2.7',
  ],
  [
    'repeated combined chlorine',
    { fc: [3, 3, 3], tc: [5, 3, 4] },
    {},
    'high in 2 of your last 3 tests, up to 2 ppm',
  ],
  [
    'stabilizer and hardness falling together',
    { cya: [50, 40, 30], ch: [400, 300, 250] },
    {},
    'hardness from 400 to 250',
  ],
  [
    'stabilizer and salt falling together',
    { cya: [80, 70, 60], salt: [3400, 3000, 2700] },
    saltPool,
    'salt from 3,400 to 2,700',
  ],
  ['tests far apart', { ph: [7.4, 7.4, 7.4] }, { gapDays: 14 }, 'about 14 days apart'],
  ['an overdue test', { ph: [7.4] }, { ageDays: 12 }, 'last test was 12 days ago'],
  ['a run of balanced tests', { ph: [7.4, 7.4, 7.4] }, {}, 'in range since Jul 8'],
])('cites the figures for %s', (title, series, options, expectedText) => {
  expect(findInsightText(series, options)).toContain(expectedText);
});

test.each([
  ['two tests', { ph: [7.2, 8.4], fc: [0, 0], tc: [3, 3], cya: [40, 100] }, tablets],
  ['stabilizer rising without tablets', { cya: [40, 55, 70] }, {}],
  ['a low pH that was corrected', { ph: [6.2, 6.8, 7, 7.4] }, {}],
  ['stabilizer falling alone', { cya: [50, 40, 20], ch: [250, 250, 250] }, {}],
  [
    'an old test while closed for winter',
    { ph: [7.4] },
    { ageDays: 40, pool: { pause: { reason: 'winter' } } },
  ],
])('stays silent for %s', (title, series, options) => {
  expect(findInsightText(series, options)).toBeUndefined();
});
