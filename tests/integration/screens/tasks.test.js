import { fireEvent, screen } from '@testing-library/react-native';

import { createPool, createTask, getTimestamp } from '../../../dev/scenarios/factories';
import {
  doublePressControl,
  fillFields,
  getControl,
  launchApp,
  pickDateTime,
  pressControls,
  pressToastUndo,
  renderApp,
  runEvent,
  swipeTask,
} from '../../utils/app';
import { createSeededServices } from '../../utils/store';

const task = createTask();
const TASK_ROW = /^Brush walls/;

async function openTasks(tasks = [task], overrides) {
  const app = await renderApp({ tasks }, overrides);
  await pressControls('Tasks');
  return app;
}

describe('the list', () => {
  test('the starter routine is added only on request, and once', async () => {
    const { readData } = await openTasks([]);
    const initialCount = (await readData()).tasks.length;

    await doublePressControl('Use this routine');

    expect([initialCount, (await readData()).tasks.length]).toEqual([0, 5]);
  });

  test('completing a task on the Dashboard logs it', async () => {
    await renderApp({ tasks: [task] });

    await pressControls('Complete Brush walls', 'History');

    expect(screen.getByText('Brushed walls')).toBeOnTheScreen();
  });

  test('undoing a completion restores the date and removes the entry', async () => {
    const { readData } = await openTasks();
    await pressControls('Complete Brush walls');

    await pressToastUndo();

    expect(await readData()).toMatchObject({ tasks: [task], treatments: [] });
  });

  test('a swipe to the left deletes', async () => {
    const { readData } = await openTasks();

    await swipeTask(task, -150);

    expect((await readData()).tasks).toEqual([]);
  });

  test('a short swipe does nothing', async () => {
    const { readData } = await openTasks();

    await swipeTask(task, 40);

    expect((await readData()).tasks).toMatchObject([task]);
  });

  test('a deletion can be undone', async () => {
    const { readData } = await openTasks();
    await pressControls(TASK_ROW, 'Delete');

    await pressToastUndo();

    expect((await readData()).tasks).toMatchObject([task]);
  });

  test.each([
    ['complete', 'Done: Brush walls'],
    ['delete', 'Deleted: Brush walls'],
  ])('the accessibility action "%s" works', async (actionName, expectedToast) => {
    await openTasks();

    await runEvent(() =>
      fireEvent(getControl(TASK_ROW), 'accessibilityAction', { nativeEvent: { actionName } }),
    );

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
  });

  test.each([
    ['Snooze for an hour', 'Today, 11:00 AM · snoozed'],
    ['Snooze until tomorrow', 'Tomorrow, 9:00 AM · snoozed'],
    ['Skip once', 'Jul 21, 9:00 AM · every 7 days'],
  ])('"%s" shows "%s"', async (option, expectedCaption) => {
    await openTasks();

    await pressControls(TASK_ROW, option);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  test('a task turns overdue while the app is open', async () => {
    const { clock } = await openTasks();

    await runEvent(() => clock.advanceHours(23));

    expect(screen.getByText('1 day overdue')).toBeOnTheScreen();
  });

  test('the week strip marks each date of a repeating task', async () => {
    await openTasks([createTask({ intervalDays: 2 })]);

    expect(screen.getByLabelText('Fri, Jul 16: 1 task planned')).toBeOnTheScreen();
  });

  test('pausing until a date leaves nothing due', async () => {
    await openTasks();
    await pressControls('Pause reminders');

    await pickDateTime(/^Resume on/, 'date', '2027-08-01');
    await pressControls('Pause', 'Back');

    expect(
      screen.getByRole('button', { name: 'Reminders are paused, Until Aug 1' }),
    ).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('saves an own title, interval, time and first date', async () => {
    const { readData } = await openTasks([]);
    await pressControls('Add reminder', 'Other', '2 weeks');

    await fillFields({ Title: 'Check the cover' });
    await pickDateTime(/^First due/, 'date', '2027-07-20');
    await pickDateTime(/^Time of day/, 'time', '18:30');
    await pressControls('Save reminder');

    expect((await readData()).tasks).toMatchObject([
      { title: 'Check the cover', intervalDays: 14, nextDueAt: getTimestamp(6, '18:30') },
    ]);
  });

  test('previews the next three dates', async () => {
    await openTasks([]);

    await pressControls('Add reminder', '3 days');

    expect(screen.getByText('Next: Tomorrow · Sun, Jul 18 · Wed, Jul 21')).toBeOnTheScreen();
  });

  test.each([
    ['0', 'Enter a value from 1 to 90 days.'],
    ['91', 'Enter a value from 1 to 90 days.'],
    ['2.5', 'Enter a whole number.'],
  ])('blocks an interval of %s', async (interval, expectedMessage) => {
    await openTasks([]);
    await pressControls('Add reminder');

    await fillFields({ 'Repeat every': interval });
    await pressControls('Save reminder');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a task that is switched back on is not overdue', async () => {
    await openTasks([createTask({ enabled: false, dueInDays: -30 })]);

    await pressControls(TASK_ROW, 'Edit', 'Remind me', 'Save reminder');

    expect(screen.getByText('Tomorrow, 9:00 AM · every 7 days')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  const spaTask = createTask({ poolId: 'pool-2', kind: 'filter' });
  const spaData = {
    pools: [createPool(), createPool({ id: 'pool-2', name: 'Spa' })],
    tasks: [spaTask],
  };
  const spaResponse = {
    action: 'open',
    data: { poolId: 'pool-2', taskId: spaTask.id, dueAt: spaTask.nextDueAt },
  };

  test('permission is first requested when a reminder is created', async () => {
    const { notifier } = await openTasks([], { permission: 'undetermined' });
    const initialPromptCount = notifier.promptCount;

    await pressControls('Add reminder', 'Save reminder');

    expect([initialPromptCount, notifier.promptCount]).toEqual([0, 1]);
  });

  test('the banner opens the system settings', async () => {
    const { notifier } = await openTasks([task], { permission: 'denied' });

    await pressControls(/^Open settings/);

    expect(notifier.settingsOpenCount).toBe(1);
  });

  test('returning with permission clears the banner and schedules', async () => {
    const { notifier, appLifecycle } = await openTasks([createTask({ dueInDays: 1 })], {
      permission: 'denied',
    });

    notifier.permission = 'granted';
    await runEvent(appLifecycle.emitForeground);

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
    expect(notifier.listPending()).toHaveLength(2);
  });

  test('a cold start opens the Tasks of the notification’s pool', async () => {
    const services = await createSeededServices(spaData);
    services.notifier.launchResponse = spaResponse;

    await launchApp(services);

    expect(screen.getByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
    expect(screen.getByText('Clean the filter')).toBeOnTheScreen();
  });

  test('the Snooze button moves the task by an hour', async () => {
    const { notifier } = await renderApp(spaData);

    await runEvent(() => notifier.emitResponse({ ...spaResponse, action: 'snooze' }));

    expect(screen.getByText('Today, 11:00 AM · snoozed')).toBeOnTheScreen();
  });

  test('a half-entered test still saves to its own pool after another pool’s notification', async () => {
    const { notifier, readData } = await renderApp(spaData);
    await pressControls('New test', 'pH 8.4');

    await runEvent(() => notifier.emitResponse(spaResponse));
    await pressControls('Back', 'Save test');

    expect((await readData()).tests).toMatchObject([{ poolId: 'pool-1', ph: 8.4 }]);
  });
});
