import { screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createTask, POOL_ID } from '../../../dev/scenarios/factories';
import { POOL_SWITCHER, pressControls, renderApp, runEvent } from '../../utils/app';

const listeners = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Android calls the newest listener first, and stops at one that returns true. */
function pressBackButton() {
  return runEvent(() => [...listeners].findLast((listener) => listener()));
}

test('back closes a sheet and stays on its screen', async () => {
  await renderApp();
  await pressControls('Tasks', 'Pause reminders');

  await pressBackButton();

  expect(screen.queryByText('Closed for winter')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
});

test('back asks before it discards a half-entered test', async () => {
  await renderApp();
  await pressControls('New test', 'pH 7.6');

  await pressBackButton();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('back leaves a notification’s screen, not the sheet hidden under it', async () => {
  const task = createTask();
  const { notifier } = await renderApp({ tasks: [task] });
  await pressControls(POOL_SWITCHER);
  await runEvent(() =>
    notifier.emitResponse({ action: 'open', data: { poolId: POOL_ID, taskId: task.id } }),
  );

  await pressBackButton();

  expect(screen.getByText('Your pools')).toBeOnTheScreen();
});
