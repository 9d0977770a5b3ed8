import { screen } from '@testing-library/react-native';

import { GERMAN_REGION } from '../../../dev/fakes/regions';
import { createPool, createTest, getTimestamp } from '../../../dev/scenarios/factories';
import {
  doublePressControl,
  fillFields,
  POOL_SWITCHER,
  pressControls,
  renderApp,
} from '../../utils/app';

const TWO_POOLS = [createPool(), createPool({ id: 'pool-2', name: 'Spa' })];

describe('Pool Setup', () => {
  test('a German phone starts in metric and reads 15.000 as 15000', async () => {
    const { readData } = await renderApp(null, { region: GERMAN_REGION });
    await pressControls('Add your pool');

    await fillFields({ 'Pool name': 'Garten', 'Water volume': '15.000' });
    await pressControls(/^Not sure\?/, 'Save pool');

    expect((await readData()).pools).toMatchObject([
      { units: 'metric', volumeL: 15000, pumpFlowLpm: 40 },
    ]);
  });

  test('a double tap on Save makes one pool', async () => {
    const { readData } = await renderApp(null);
    await pressControls('Add your pool');
    await fillFields({ 'Pool name': 'Backyard', 'Water volume': '15,000', 'Pump flow': '45' });

    await doublePressControl('Save pool');

    expect((await readData()).pools).toHaveLength(1);
  });

  test('a blocked save states the limit and keeps what was typed', async () => {
    await renderApp(null);
    await pressControls('Add your pool');

    await fillFields({ 'Water volume': '12' });
    await pressControls('Save pool');

    expect(screen.getByText('Enter a value from 265 to 132,086 gal.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Water volume')).toHaveDisplayValue('12');
  });

  test('75,000 L survives a save in US units', async () => {
    const { readData } = await renderApp({
      pools: [createPool({ volumeL: 75000, units: 'metric' })],
    });

    await pressControls(POOL_SWITCHER, 'Edit pool', 'US (gal, lb)', 'Save pool');
    await pressControls(POOL_SWITCHER, 'Edit pool', 'Metric (L, kg)', 'Save pool');

    expect((await readData()).pools[0]).toMatchObject({
      volumeL: 75000,
      units: 'metric',
      flowUnit: 'L/min',
    });
  });

  test('"Use my location" fills in rounded coordinates', async () => {
    await renderApp(null);

    await pressControls('Add your pool', 'Use my location');

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-112.07');
  });

  test.each(['denied', 'unavailable', 'timeout'])(
    'the location failure "%s" leads to typing',
    async (failure) => {
      const { location } = await renderApp(null);
      location.result = { failure };

      await pressControls('Add your pool', 'Use my location');

      expect(screen.getByText(/Type the coordinates/)).toBeOnTheScreen();
    },
  );

  test('deleting one of two pools from Settings shows the other', async () => {
    await renderApp({ pools: TWO_POOLS });

    await pressControls('Settings', /^Edit pool/, 'Delete pool', 'Delete');

    expect(screen.getByRole('button', { name: 'Spa, switch or edit pool' })).toBeOnTheScreen();
  });
});

describe('Dashboard', () => {
  test('a pad skipped in the latest test shows its last value and age', async () => {
    await renderApp({
      tests: [createTest({ takenAt: getTimestamp(-4), ch: 250 }), createTest({ ph: 7.6 })],
    });

    expect(screen.getByLabelText('Hardness 250 ppm, In range, 4 days ago')).toBeOnTheScreen();
  });

  test('the switcher shows another pool’s readings', async () => {
    await renderApp({ pools: TWO_POOLS, tests: [createTest({ poolId: 'pool-2', ph: 8.4 })] });

    await pressControls(POOL_SWITCHER, /^Spa/);

    expect(screen.getByLabelText('pH 8.4, High')).toBeOnTheScreen();
  });
});

describe('target ranges', () => {
  test('are saved for one pool only', async () => {
    const { readData } = await renderApp({ pools: TWO_POOLS });
    await pressControls('Settings', /^Target ranges/);

    await fillFields({ 'pH minimum': '7,0', 'pH maximum': '7.5' });
    await pressControls('Save ranges');

    expect((await readData()).pools.map(({ customRanges }) => customRanges)).toEqual([
      { ph: { min: 7, max: 7.5 } },
      undefined,
    ]);
  });

  test('can be reset', async () => {
    const { readData } = await renderApp({
      pools: [createPool({ customRanges: { ph: { min: 7, max: 7.5 } } })],
    });

    await pressControls('Settings', /^Target ranges/, 'Reset to standard', 'Save ranges');

    expect((await readData()).pools[0].customRanges).toEqual({});
  });

  test('cannot end before they start', async () => {
    await renderApp();
    await pressControls('Settings', /^Target ranges/);

    await fillFields({ 'pH maximum': '7.1' });
    await pressControls('Save ranges');

    expect(screen.getByText('Enter more than the minimum.')).toBeOnTheScreen();
  });
});
