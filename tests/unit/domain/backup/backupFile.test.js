import * as fc from 'fast-check';

import {
  createChemical,
  createData,
  createDose,
  createPool,
  createTask,
  createTest,
  createTreatment,
  NOW,
} from '../../../../dev/scenarios/factories';
import { generateLog } from '../../../../dev/scenarios/generateLog';
import { parseBackup, serializeBackup } from '../../../../src/domain/backup/backupFile';

const data = createData({
  tests: [createTest({ ph: 7.4 })],
  treatments: [createTreatment({ notes: 'Line 1\nZeile 2 ✓' })],
});
const backupText = serializeBackup(data, NOW);

const poolFields = fc.record(
  {
    name: fc.string({ unit: 'binary', minLength: 1, maxLength: 40 }),
    volumeL: fc.double({ min: 1000, max: 500000, noNaN: true }),
    customRanges: fc.record({
      ta: fc.record({
        min: fc.integer({ min: 40, max: 99 }),
        max: fc.integer({ min: 100, max: 200 }),
      }),
    }),
    padOrder: fc.shuffledSubarray(['fc', 'tc', 'ph', 'ta']),
    pause: fc.constantFrom({ reason: 'winter' }, { reason: 'away', resumeDate: '2027-08-01' }),
  },
  { requiredKeys: [] },
);

const datasets = fc
  .record({
    log: fc
      .record({
        poolCount: fc.integer({ min: 1, max: 3 }),
        dayCount: fc.nat(40),
        seed: fc.integer({ min: 1, max: 1e6 }),
      })
      .map(generateLog),
    pool: poolFields,
    task: fc
      .record({ enabled: fc.boolean(), intervalDays: fc.integer({ min: 1, max: 90 }) })
      .map(createTask),
    treatment: fc
      .record({ notes: fc.string({ unit: 'binary', maxLength: 500 }) })
      .map(createTreatment),
  })
  .map(({ log, pool, task, treatment }) => ({
    ...log,
    pools: log.pools.map((generatedPool) => ({ ...generatedPool, ...pool })),
    tasks: [...log.tasks, task],
    treatments: [...log.treatments, treatment],
  }));

test('every backup restores the data that it was made from', () => {
  fc.assert(
    fc.property(datasets, (dataset) => {
      expect(parseBackup(serializeBackup(dataset, NOW))).toEqual({
        backup: { createdAt: NOW, data: dataset },
      });
    }),
  );
});

test.each([
  ['a byte order mark', `\uFEFF${backupText}`],
  [
    'tabs and CRLF',
    `${JSON.stringify(JSON.parse(backupText), null, '\t')}\n`.replaceAll('\n', '\r\n'),
  ],
])('a file re-saved with %s restores the same', (title, text) => {
  expect(parseBackup(text).backup.data).toEqual(data);
});

test.each([
  ['an empty file', '', /empty/],
  ['a truncated file', backupText.slice(0, -40), /cut short/],
  ['a file that is not JSON', 'Pool,Date', /not a Dipwell backup/],
  ['JSON from another app', '{"pools":[]}', /not a Dipwell backup/],
  ['JSON null', 'null', /not a Dipwell backup/],
  ['a newer version', backupText.replace('"version":1', '"version":2'), /newer version/],
  ['a missing version', backupText.replace('"version":1,', ''), /version is missing/],
])('%s is refused with its cause', (title, text, expectedProblem) => {
  expect(parseBackup(text)).toEqual({ problem: expect.stringMatching(expectedProblem) });
});

test.each([
  [{ tests: [createTest({ ph: 14 })] }, 'test 1 is not valid (ph must be <= 9)'],
  [
    { tests: [createTest({ takenAt: '2027-02-30T00:00:00.000Z' })] },
    'test 1 is not valid (takenAt',
  ],
  [{ tests: [null] }, 'test 1 is not valid'],
  [{ tests: undefined }, 'the test list is missing'],
  [{ pools: [createPool(), createPool()] }, 'pool 2 appears twice'],
  [
    { pools: [createPool({ customRanges: { ph: { min: 7.8, max: 7.2 } } })] },
    'pool 1 has a target range',
  ],
  [{ tasks: [createTask({ poolId: 'missing' })] }, 'reminder 1 belongs to a pool that is missing'],
  [
    { treatments: [createDose({ chemicalId: 'missing' })] },
    'treatment 1 belongs to a chemical that is missing',
  ],
  [{ chemicals: [createChemical({ unit: 'kg' })] }, 'chemical 1 cannot be measured in kg'],
  [{ settings: { appearance: 'purple' } }, 'the settings are not valid'],
])('damaged data, case %#, is refused', (damage, expectedProblem) => {
  expect(parseBackup(serializeBackup(createData(damage), NOW)).problem).toContain(expectedProblem);
});
