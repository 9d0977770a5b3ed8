import { screen } from '@testing-library/react-native';

import {
  createChemical,
  createDose,
  createPool,
  createTest,
  createTreatment,
  getTimestamp,
} from '../../../dev/scenarios/factories';
import { fillFields, pressControls, renderApp } from '../../utils/app';

const tests = [
  createTest({ takenAt: getTimestamp(-60), ph: 6.8 }),
  createTest({ ph: 7.6, fc: 0, waterTempC: 27 }),
];
const AI_ENABLED = { tests, settings: { aiInsightsEnabled: true } };

async function openHistory(data) {
  const app = await renderApp(data);
  await pressControls('History');
  return app;
}

describe('the chart', () => {
  test('has a text summary that follows the period', async () => {
    await openHistory({ tests });

    await pressControls('90 days');

    expect(
      screen.getByLabelText(
        'pH over 90 days: 2 readings, 1 out of range. Lowest 6.8, highest 7.6, latest 7.6.',
      ),
    ).toBeOnTheScreen();
  });

  test('says when a reading has no points', async () => {
    await openHistory({ tests });

    await pressControls('Alkalinity');

    expect(screen.getByText('No alkalinity readings in 30 days')).toBeOnTheScreen();
  });
});

describe('the timeline', () => {
  const chemical = createChemical({ quantity: 1.5 });
  const dose = createDose({ chemicalId: chemical.id, deducted: { quantity: 0.5, unit: 'L' } });

  test('can be filtered', async () => {
    await openHistory({ tests, treatments: [createTreatment()] });

    await pressControls('Cleanings');

    expect(screen.getByText('Brushed walls')).toBeOnTheScreen();
    expect(screen.queryByText('Strip test')).toBeNull();
  });

  test('changing a dose corrects the stock', async () => {
    const { readData } = await openHistory({ chemicals: [chemical], treatments: [dose] });
    await pressControls(/^Added 0\.5 L/);

    await fillFields({ 'Amount added': '0.2' });
    await pressControls('Save entry');

    expect((await readData()).chemicals[0].quantity).toBe(1.8);
  });

  test('deleting a dose returns its stock', async () => {
    const { readData } = await openHistory({ chemicals: [chemical], treatments: [dose] });

    await pressControls(/^Added 0\.5 L/, 'Delete entry', 'Delete');

    expect(await readData()).toMatchObject({ treatments: [], chemicals: [{ quantity: 2 }] });
  });

  test('editing a test changes only what was edited', async () => {
    const { readData } = await openHistory({ tests: [tests[1]] });

    await pressControls(/^Strip test/, 'Free chlorine 3', 'Save test');

    expect((await readData()).tests).toEqual([{ ...tests[1], fc: 3 }]);
  });

  test('deleting the only test shows the empty state', async () => {
    await openHistory({ tests: [tests[1]] });

    await pressControls(/^Strip test/, 'Delete test', 'Delete');

    expect(screen.getByText('No history yet')).toBeOnTheScreen();
  });
});

describe('AI insights', () => {
  test('no call is made while the setting is off', async () => {
    const { insightSource } = await openHistory({ tests });

    expect(insightSource.requests).toEqual([]);
  });

  test('the payload is exactly the ranges and the readings', async () => {
    const { insightSource } = await renderApp({
      tests,
      pools: [createPool({ lat: 40, lon: -74 })],
    });

    await pressControls('Settings', 'AI insights', 'Back', 'History');

    expect(insightSource.requests).toStrictEqual([
      {
        ranges: {
          fc: { min: 2, max: 4 },
          ph: { min: 7.2, max: 7.8 },
          ta: { min: 80, max: 120 },
          ch: { min: 200, max: 400 },
          cya: { min: 30, max: 50 },
        },
        last10: [{ ph: 6.8 }, { fc: 0, ph: 7.6 }],
      },
    ]);
  });

  test('the payload holds at most ten tests', async () => {
    const { insightSource } = await openHistory({
      ...AI_ENABLED,
      tests: Array.from({ length: 12 }, () => createTest({ ph: 7.4 })),
    });

    expect(insightSource.requests[0].last10).toHaveLength(10);
  });

  test('the text is labelled as AI', async () => {
    const { insightSource } = await openHistory(AI_ENABLED);

    expect(screen.getByRole('heading', { name: 'AI insight' })).toBeOnTheScreen();
    expect(screen.getByText(insightSource.text)).toBeOnTheScreen();
  });

  test.each(['Add 2 gallons of acid.', 'Pour in 500mL.', 'Half a cup will do.', 'Use 12 fl. oz.'])(
    'the text %j is dropped, because it names an amount',
    async (text) => {
      const { insightSource } = await renderApp(AI_ENABLED);
      insightSource.text = text;

      await pressControls('History');

      expect(screen.queryByText('AI insight')).toBeNull();
    },
  );

  test('long text is cut to 600 characters', async () => {
    const { insightSource, readData } = await renderApp(AI_ENABLED);
    insightSource.text = 'x'.repeat(900);

    await pressControls('History');

    expect((await readData()).insights[0].text).toHaveLength(600);
  });

  test.each(['succeed', 'hang'])(
    'reopening History does not ask again when requests %s',
    async (behavior) => {
      const { insightSource } = await renderApp(AI_ENABLED);
      insightSource.behavior = behavior;

      await pressControls('History', 'Back', 'History');

      expect(insightSource.requests).toHaveLength(1);
    },
  );
});
