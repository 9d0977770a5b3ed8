import { screen } from '@testing-library/react-native';

import { createPool, createTask, getTimestamp } from '../../../dev/scenarios/factories';
import {
  advanceTimers,
  doublePressControl,
  fillFields,
  pickDateTime,
  pressControls,
  renderApp,
} from '../../utils/app';

async function openNewTest(data) {
  const app = await renderApp(data);
  await pressControls('New test');
  return app;
}

test.each([
  ['chlorine', 0],
  ['salt', 1],
])('a %s pool has %d salt pads', async (sanitizer, expectedCount) => {
  await openNewTest({ pools: [createPool({ sanitizer })] });

  expect(screen.queryAllByLabelText('Salt colors')).toHaveLength(expectedCount);
});

test('at least one reading is needed', async () => {
  await openNewTest();

  await pressControls('Save test');

  expect(screen.getByText('Add at least one reading.')).toBeOnTheScreen();
});

test('tapping a swatch clears the missing-reading message', async () => {
  await openNewTest();

  await pressControls('Save test', 'pH 7.6');

  expect(screen.queryByText('Add at least one reading.')).toBeNull();
});

test('one more tap records the value halfway to a neighbor', async () => {
  await openNewTest({ pools: [createPool({ sanitizer: 'salt' })] });

  await pressControls('Stabilizer (CYA) 40', /^Use 70/, 'Save test');

  expect(screen.getByLabelText('Stabilizer 70, In range')).toBeOnTheScreen();
  expect(screen.getByText('All in range')).toBeOnTheScreen();
});

test('a skipped pad is not saved, and 0 is', async () => {
  const { readData } = await openNewTest();

  await pressControls('Free chlorine 0', 'pH 8.4', 'Skip pH', 'Save test');

  const [{ fc, ph }] = (await readData()).tests;
  expect({ fc, ph }).toEqual({ fc: 0, ph: undefined });
});

test('typed readings accept a decimal comma, and temperature is stored in Celsius', async () => {
  const { readData } = await openNewTest();
  await pressControls('Type numbers');

  await fillFields({ pH: ' 7,4 ', 'Water temperature': '77' });
  await pressControls('Save test');

  expect((await readData()).tests).toMatchObject([{ method: 'manual', ph: 7.4, waterTempC: 25 }]);
});

test('a double tap on Save makes one test', async () => {
  const { readData } = await openNewTest();
  await pressControls('pH 7.6');

  await doublePressControl('Save test');

  expect((await readData()).tests).toHaveLength(1);
});

test('a time in the future is blocked', async () => {
  await openNewTest();

  await pickDateTime(/^Time:/, 'time', '23:00');
  await pressControls('pH 7.6', 'Save test');

  expect(screen.getByText('Choose a time that is not in the future.')).toBeOnTheScreen();
});

test('leaving a half-entered test asks first, and can keep it', async () => {
  await openNewTest();

  await pressControls('pH 7.6', 'Back', 'Keep editing');

  expect(screen.getByRole('radio', { name: 'pH 7.6' })).toBeChecked();
});

test('discarding a half-entered test returns to the Dashboard', async () => {
  await openNewTest();

  await pressControls('pH 7.6', 'Back', 'Discard');

  expect(screen.getByText('No tests yet')).toBeOnTheScreen();
});

test('the dip timer ends with a haptic after 15 seconds', async () => {
  const { haptics } = await openNewTest();

  await pressControls('Start 15 s');
  await advanceTimers(15000);

  expect(screen.getByText('Read now')).toBeOnTheScreen();
  expect(haptics.events).toEqual(['success']);
});

test('the screen stays awake only while the test is open', async () => {
  const { wakeLock } = await openNewTest();
  const wasHeld = wakeLock.isHeld;

  await pressControls('Back');

  expect([wasHeld, wakeLock.isHeld]).toEqual([true, false]);
});

test('pads follow the owner’s strip layout', async () => {
  await openNewTest();

  await pressControls(
    'Test settings',
    /^Strip layout/,
    'Show Total chlorine',
    'Move Alkalinity up',
    'Back',
  );

  expect(
    screen.getAllByLabelText(/^(?!Match).* colors$/).map(({ props }) => props['aria-label']),
  ).toEqual([
    'Free chlorine colors',
    'Total alkalinity colors',
    'pH colors',
    'Calcium hardness colors',
    'Stabilizer (CYA) colors',
  ]);
});

test('saving a test completes "Test the water"', async () => {
  const { readData } = await renderApp({ tasks: [createTask({ kind: 'test', intervalDays: 3 })] });

  await pressControls('Complete Test the water', 'pH 7.6', 'Save test');

  expect((await readData()).tasks[0].nextDueAt).toBe(getTimestamp(3, '09:00'));
});
