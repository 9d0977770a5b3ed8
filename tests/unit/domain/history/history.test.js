import {
  createDose,
  createPool,
  createTest,
  createTreatment,
  getTimestamp,
  NOW,
} from '../../../../dev/scenarios/factories';
import { buildChartRows } from '../../../../src/domain/history/buildChartRows';
import { buildReadingSeries } from '../../../../src/domain/history/buildReadingSeries';
import { buildTimeline } from '../../../../src/domain/history/buildTimeline';
import { calculateMonthlyUsage } from '../../../../src/domain/history/calculateMonthlyUsage';
import { calculateRangeStats } from '../../../../src/domain/history/calculateRangeStats';

const pool = createPool();

describe('chart data', () => {
  test('a skipped pad is left out, and 0 is a point', () => {
    const { points } = buildReadingSeries(
      [createTest({ fc: 3 }), createTest({ ph: 7.4 }), createTest({ fc: 0 })],
      pool,
      'fc',
    );

    expect(points.map(({ value }) => value)).toEqual([0, 3]);
  });

  test('the domain holds the target band and every point', () => {
    const [min, max] = buildReadingSeries([createTest({ ph: 8.4 })], pool, 'ph').domain;

    expect(min).toBeLessThan(7.2);
    expect(max).toBeGreaterThan(8.4);
  });

  test('a single point lies between rows that pin the window', () => {
    const rows = buildChartRows([{ takenAt: getTimestamp(-10), value: 7.4 }], 30, NOW);

    expect(rows.map(({ date }) => date.toISOString())).toEqual([
      getTimestamp(-30, '10:00'),
      getTimestamp(-10),
      NOW,
    ]);
  });
});

test('range stats count only the tests that measured a reading', () => {
  const stats = calculateRangeStats(
    [createTest({ ph: 7.4, fc: 0 }), createTest({ ph: 7.4 })],
    pool,
  );

  expect(stats).toMatchObject({ overallPercent: 50, percentByParam: { ph: 100, fc: 0, ta: null } });
});

describe('monthly usage', () => {
  test('adds a product’s doses across units, month by month', () => {
    const treatments = [
      createDose({ quantity: 1 }),
      createDose({ quantity: 500, unit: 'mL' }),
      createDose({ quantity: 2, at: getTimestamp(-20) }),
    ];

    const [{ months }] = calculateMonthlyUsage({ treatments, monthCount: 3, now: NOW });

    expect(months.map(({ amount }) => amount)).toEqual([0, 2, 1.5]);
  });

  test('never adds a volume to a mass', () => {
    const treatments = ['L', 'kg'].map((unit) =>
      createDose({ chemicalKind: 'ph_down', productName: 'pH down', unit }),
    );

    expect(
      calculateMonthlyUsage({ treatments, monthCount: 1, now: NOW }).map(({ unit }) => unit),
    ).toEqual(['L', 'kg']);
  });
});

describe('timeline', () => {
  const log = {
    tests: [createTest({ id: 'test', ph: 7.4 })],
    treatments: [
      createDose({ id: 'dose' }),
      createTreatment({ id: 'brush', at: getTimestamp(-1, '23:30') }),
    ],
  };

  test.each([
    ['all', [['dose', 'test'], ['brush']]],
    ['tests', [['test']]],
    ['treatments', [['dose']]],
    ['cleanings', [['brush']]],
  ])('"%s" is grouped by local day as %j', (filter, expectedKeys) => {
    const { sections } = buildTimeline({ ...log, filter, limit: 10 });

    expect(sections.map(({ data }) => data.map(({ key }) => key))).toEqual(expectedKeys);
  });

  test('reports entries beyond the limit', () => {
    expect(buildTimeline({ ...log, filter: 'all', limit: 2 }).hasMore).toBe(true);
  });
});
