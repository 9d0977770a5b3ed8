import { screen } from '@testing-library/react-native';

import {
  BALANCED_READINGS,
  createChemical,
  createPool,
  createTask,
  createTest,
  createTreatment,
  getTimestamp,
} from '../../dev/scenarios/factories';
import {
  fillFields,
  POOL_SWITCHER,
  pressControls,
  PUMP_CARD,
  renderApp,
  swipeTask,
} from '../utils/app';

const LARGE_POOL = { volumeL: 75000, pumpFlowLpm: 250, units: 'metric' };

test('1. a fresh install shows "Add your pool" and holds no records', async () => {
  const { readData } = await renderApp(null);

  const { settings, ...collections } = await readData();
  expect(screen.getByRole('button', { name: 'Add your pool' })).toBeOnTheScreen();
  expect(Object.values(collections).flat()).toEqual([]);
});

test('2. a pool of 10 m × 5 m × 1.5 m shows 75,000 L', async () => {
  await renderApp(null);
  await pressControls('Add your pool', 'Metric (L, kg)', 'Dimensions');

  await fillFields({
    'Pool name': 'Backyard',
    Length: '10',
    Width: '5',
    'Average depth': '1.5',
    'Pump flow': '250',
  });
  await pressControls('Save pool');

  expect(screen.getByText('75,000 L · Chlorine')).toBeOnTheScreen();
});

test('3. pH 6.8 is low and gets a pH up dose, eight taps from the Dashboard', async () => {
  await renderApp({ pools: [createPool({ volumeL: 40000, units: 'metric' })] });

  await pressControls(
    'New test',
    'Free chlorine 3',
    'Total chlorine 3',
    'pH 6.8',
    'Total alkalinity 120',
    'Calcium hardness 250',
    'Stabilizer (CYA) 40',
    'Save test',
  );

  expect(screen.getByLabelText('pH 6.8, Low')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/, In range$/)).toHaveLength(5);
  expect(
    screen.getByRole('button', { name: 'Step 1: Raise pH, 0.7 kg soda ash' }),
  ).toBeOnTheScreen();
});

test('4. the alkalinity step is listed before the pH step', async () => {
  await renderApp();

  await pressControls('New test', 'pH 8.4', 'Total alkalinity 40', 'Save test');

  const [firstStep, secondStep] = screen.getAllByRole('button', { name: /^Step / });
  expect(firstStep).toHaveAccessibleName(/Raise alkalinity/);
  expect(secondStep).toHaveAccessibleName(/Lower pH/);
});

test('5. a 0.5 L dose leaves 1.5 L of 2 L and appears in History', async () => {
  await renderApp({
    pools: [createPool({ volumeL: 25000, units: 'metric' })],
    chemicals: [createChemical({ quantity: 2 })],
  });
  await pressControls('New test', 'Free chlorine 1', 'Save test');

  await pressControls('Mark as done');

  await pressControls('Back', 'Inventory');
  expect(screen.getByText('1.5 L')).toBeOnTheScreen();
  await pressControls('Back', 'History');
  expect(screen.getByText('Added 0.5 L liquid chlorine')).toBeOnTheScreen();
});

test('6. a forecast high of 30 °C gives 10 h in summer, offline', async () => {
  const weatherCache = {
    id: 'cache-1',
    poolId: 'pool-1',
    fetchedAt: getTimestamp(-1),
    dailyHighs: [{ date: '2027-07-14', maxC: 30 }],
  };
  const weatherSource = {
    getDailyHighs: () => Promise.reject(new Error('Network request failed')),
  };
  await renderApp(
    { pools: [createPool({ ...LARGE_POOL, lat: 40, lon: -74 })], weatherCaches: [weatherCache] },
    { weatherSource },
  );

  await pressControls(PUMP_CARD);

  expect(screen.getByText('10 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Season: Summer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Forecast high: 30 °C')).toBeOnTheScreen();
});

test('7. without a location, January gives 2.5 h in winter with the fallback note', async () => {
  await renderApp({ pools: [createPool(LARGE_POOL)] }, { now: '2027-01-15T15:00:00.000Z' });

  await pressControls(PUMP_CARD);

  expect(screen.getByText('2.5 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Season: Winter')).toBeOnTheScreen();
  expect(screen.getByLabelText('Turnovers: 0.5×')).toBeOnTheScreen();
  expect(screen.getByText('Season from the calendar')).toBeOnTheScreen();
});

test('8. swiping a weekly task moves it seven days on and schedules a new notification', async () => {
  const task = createTask({ kind: 'brush', intervalDays: 7 });
  const { notifier, readData } = await renderApp({ tasks: [task] });
  await pressControls('Tasks');

  await swipeTask(task, 150);

  const [{ nextDueAt, notificationId }] = (await readData()).tasks;
  expect(nextDueAt).toBe(getTimestamp(7, '09:00'));
  expect(notifier.listPending()[0]).toMatchObject({ id: notificationId, fireAt: nextDueAt });
});

test('9. with notifications denied, Tasks shows the banner and the tasks', async () => {
  await renderApp({ tasks: [createTask()] }, { permission: 'denied' });

  await pressControls('Tasks');

  expect(
    screen.getByRole('button', { name: /^Open settings\. Notifications are off/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Brush walls')).toBeOnTheScreen();
});

test('10. a typed pH of 9.5 is blocked with a range message', async () => {
  const { readData } = await renderApp();
  await pressControls('New test', 'Type numbers');

  await fillFields({ pH: '9.5' });
  await pressControls('Save test');

  expect(screen.getByText('Enter a value from 6 to 9.')).toBeOnTheScreen();
  expect((await readData()).tests).toEqual([]);
});

test('11. deleting a pool removes it with all its records', async () => {
  const { readData } = await renderApp({
    tests: [createTest(BALANCED_READINGS)],
    treatments: [createTreatment()],
    tasks: [createTask()],
    chemicals: [createChemical()],
  });

  await pressControls(POOL_SWITCHER, 'Edit pool', 'Delete pool', 'Delete');

  expect(screen.getByRole('button', { name: 'Add your pool' })).toBeOnTheScreen();
  expect(await readData()).toMatchObject({
    pools: [],
    tests: [],
    treatments: [],
    tasks: [],
    chemicals: [],
  });
});

test('12. when the AI request fails, History shows the rule-based insight and no error', async () => {
  const tests = [-6, -3, 0].map((dayOffset) =>
    createTest({ takenAt: getTimestamp(dayOffset), ...BALANCED_READINGS }),
  );
  const { insightSource } = await renderApp({ tests, settings: { aiInsightsEnabled: true } });
  insightSource.behavior = 'fail';

  await pressControls('History');

  expect(insightSource.requests).toHaveLength(1);
  expect(screen.getByText('3 balanced tests in a row')).toBeOnTheScreen();
  expect(screen.queryByText(/error|could not|try again/i)).toBeNull();
});
