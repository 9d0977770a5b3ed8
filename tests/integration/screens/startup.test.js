import { screen } from '@testing-library/react-native';

import { createTreatment } from '../../../dev/scenarios/factories';
import { advanceTimers, launchApp, pressControls, renderApp } from '../../utils/app';
import { createSeededServices } from '../../utils/store';

async function launchWithReadError() {
  const services = await createSeededServices({});
  services.storage.failsReads = true;
  return launchApp(services);
}

async function saveTestWithWriteError() {
  const app = await renderApp();
  app.storage.failsWrites = true;
  await pressControls('New test', 'pH 7.6', 'Save test');
  return app;
}

test('a failed read shows the recovery screen, never "Add your pool"', async () => {
  await launchWithReadError();

  expect(screen.getByText('Your data did not open')).toBeOnTheScreen();
  expect(screen.queryByText('Add your pool')).toBeNull();
});

test('Retry opens the data once it can be read', async () => {
  const { storage } = await launchWithReadError();
  storage.failsReads = false;

  await pressControls('Retry');

  expect(screen.getByText('Backyard')).toBeOnTheScreen();
});

test('a failed write shows a banner', async () => {
  await saveTestWithWriteError();

  expect(screen.getByText(/not saved yet/)).toBeOnTheScreen();
});

test('a failed write is retried by itself', async () => {
  const { storage, readData } = await saveTestWithWriteError();

  storage.failsWrites = false;
  await advanceTimers(5000);

  expect((await readData()).tests).toHaveLength(1);
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test('a crash shows a way back instead of a blank screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ treatments: [createTreatment({ kind: 'unknown' })] });

  await pressControls('History', 'Back to start');

  expect(screen.getByText('Backyard')).toBeOnTheScreen();
  consoleError.mockRestore();
});
