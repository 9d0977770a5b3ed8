import { createPool, NOW } from '../../../../dev/scenarios/factories';
import { buildPumpDay } from '../../../../src/domain/pump/buildPumpDay';
import { calculateEnergyCost } from '../../../../src/domain/pump/calculateEnergyCost';
import { calculatePumpHours } from '../../../../src/domain/pump/calculatePumpHours';
import { getSeason } from '../../../../src/domain/pump/getSeason';
import { describeSaving, explainPumpHours, formatRuns } from '../../../../src/domain/pump/pumpText';
import { schedulePumpRuns } from '../../../../src/domain/pump/schedulePumpRuns';
import { germanFormatter, usFormatter } from '../../../utils/formatters';

const PEAK_TARIFF = { startTime: '15:00', endTime: '18:00', pricePerKwh: 0.4 };
const ENERGY = { pumpWatts: 1500, pricePerKwh: 0.12 };

test.each([
  [0, 'winter'],
  [9.9, 'winter'],
  [10, 'cool'],
  [20, 'mild'],
  [27, 'mild'],
  [27.1, 'summer'],
])('a high of %d °C is %s', (forecastHighC, expectedSeason) => {
  expect(getSeason({ forecastHighC, date: NOW })).toBe(expectedSeason);
});

test.each([
  [undefined, 'winter winter cool mild mild summer summer summer mild mild cool winter'],
  [-33.9, 'summer summer mild mild cool winter winter winter cool mild mild summer'],
])('at latitude %s the months are: %s', (lat, expectedSeasons) => {
  const seasons = Array.from({ length: 12 }, (_, monthIndex) =>
    getSeason({ date: new Date(2027, monthIndex, 1), lat }),
  );

  expect(seasons.join(' ')).toBe(expectedSeasons);
});

test.each([
  [75000, 250, 'summer', 'normal', 10],
  [75000, 250, 'summer', 'heavy', 12.5],
  [75000, 250, 'mild', 'light', 6.5],
  [2000, 250, 'winter', 'light', 2],
  [500000, 20, 'summer', 'heavy', 24],
])(
  '%d L at %d L/min in %s with %s use runs %d h',
  (volumeL, pumpFlowLpm, season, usage, expectedHours) => {
    expect(calculatePumpHours({ volumeL, pumpFlowLpm, season, usage })).toBe(expectedHours);
  },
);

test.each([
  ['10:00', 10, PEAK_TARIFF, '10:00 – 15:00 and 18:00 – 23:00'],
  ['16:00', 4, PEAK_TARIFF, '18:00 – 22:00'],
  ['10:00', 22, PEAK_TARIFF, '10:00 – 16:00 and 18:00 – 10:00 next day'],
  ['10:00', 24, PEAK_TARIFF, 'All day'],
  [
    '20:00',
    4,
    { startTime: '22:00', endTime: '02:00' },
    '20:00 – 22:00 and 02:00 – 04:00 next day',
  ],
])('from %s, %d h around %j runs %s', (startTime, hours, peakTariff, expectedRuns) => {
  expect(formatRuns(schedulePumpRuns({ startTime, hours, peakTariff }), germanFormatter)).toBe(
    expectedRuns,
  );
});

test('a run past midnight says "next day"', () => {
  expect(formatRuns(schedulePumpRuns({ startTime: '20:00', hours: 10 }), usFormatter)).toBe(
    '8:00 PM – 6:00 AM next day',
  );
});

test('avoiding the peak costs 1.80 a day instead of 3.06', () => {
  expect(
    calculateEnergyCost({ energy: ENERGY, peakTariff: PEAK_TARIFF, startTime: '10:00', hours: 10 }),
  ).toMatchObject({
    dailyKwh: 15,
    dailyCost: expect.closeTo(1.8),
    singleRunDailyCost: expect.closeTo(3.06),
  });
});

test.each([
  [12, 'Saves $10.80 a month over your former 12 h'],
  [8, 'Costs $10.80 a month more than your former 8 h'],
  [10, 'Costs the same as your former 10 h'],
  [undefined, null],
])('10 h against a former %s h reads %j', (formerHours, expectedText) => {
  const energy = { ...ENERGY, formerHours };

  expect(
    describeSaving(
      calculateEnergyCost({ energy, startTime: '10:00', hours: 10 }),
      energy,
      usFormatter,
    ),
  ).toBe(expectedText);
});

test('simple equipment gets one run even with stored peak hours', () => {
  expect(
    buildPumpDay({ pool: createPool({ peakTariff: PEAK_TARIFF }), now: NOW }).runs,
  ).toHaveLength(1);
});

test('a pump that is too small says how many turnovers it reaches', () => {
  const pool = createPool({ volumeL: 96000, pumpFlowLpm: 100 });

  expect(explainPumpHours(buildPumpDay({ pool, now: NOW }), pool, usFormatter)).toContain(
    '24 h reaches only 1.5 turnovers',
  );
});
