import * as fc from 'fast-check';

import { createPool, createTask, getTimestamp, POOL_ID } from '../../../dev/scenarios/factories';
import { poolDeleted } from '../../../src/store/actions';
import { selectTaskItems } from '../../../src/store/selectors/poolSelectors';
import { reconcileNotifications } from '../../../src/store/thunks/notificationThunks';
import {
  addTasks,
  applyNotificationResponse,
  completeTask,
  deleteTask,
  pauseReminders,
  resumeReminders,
  skipTask,
  snoozeTask,
  undoTaskChange,
  updateTask,
} from '../../../src/store/thunks/taskThunks';
import { shiftDateKey, toDateKey, toLocalDate, toTimeOfDay } from '../../../src/utils/dates';
import { createTestStore, launchStore, readStoredData } from '../../utils/store';

const task = createTask({ dueInDays: 1 });

function listFireTimes(notifier) {
  return notifier
    .listPending()
    .map(({ fireAt }) => fireAt)
    .sort();
}

test('a notification names the task and the pool', async () => {
  const { notifier } = await createTestStore({ tasks: [task] });

  expect(notifier.listPending()[0]).toMatchObject({
    title: 'Brush walls',
    body: 'Due now for Backyard',
    hasTaskActions: true,
  });
});

test('an ignored task gets one follow-up when it turns overdue', async () => {
  const { notifier, clock, dispatch } = await createTestStore({ tasks: [task] });

  clock.advanceHours(24 * 30);
  await dispatch(reconcileNotifications());

  expect(notifier.listDelivered().map(({ fireAt }) => fireAt)).toEqual([
    getTimestamp(1, '09:00'),
    getTimestamp(2, '09:00'),
  ]);
  expect(notifier.listPending()).toEqual([]);
});

test.each([
  ['disabling the task', updateTask({ ...task, enabled: false })],
  ['deleting the task', deleteTask(task.id)],
  ['closing for winter', pauseReminders(POOL_ID, { reason: 'winter' })],
  ['deleting the pool', poolDeleted(POOL_ID)],
])('%s cancels its notifications', async (title, action) => {
  const { notifier, dispatch } = await createTestStore({ tasks: [task] });

  await dispatch(action);

  expect(notifier.listPending()).toEqual([]);
});

test('five overdue tasks and three launches schedule nothing', async () => {
  const { services, notifier } = await createTestStore({
    tasks: [2, 3, 4, 5, 6].map((dayCount) => createTask({ dueInDays: -dayCount })),
  });

  await launchStore(services);
  await launchStore(services);

  expect([...notifier.listPending(), ...notifier.listDelivered()]).toEqual([]);
});

test('a dated pause schedules the day of return, so the app need not be opened', async () => {
  const { notifier, dispatch } = await createTestStore({ tasks: [task] });

  await dispatch(pauseReminders(POOL_ID, { reason: 'away', resumeDate: '2027-07-24' }));

  expect(listFireTimes(notifier)).toEqual([getTimestamp(10, '09:00'), getTimestamp(11, '09:00')]);
});

test('on resuming nothing is overdue, and a task that was off stays off', async () => {
  const { clock, dispatch, selectForPool } = await createTestStore({
    tasks: [task, createTask({ enabled: false })],
  });
  await dispatch(pauseReminders(POOL_ID, { reason: 'winter' }));
  clock.advanceHours(24 * 100);

  await dispatch(resumeReminders(POOL_ID));

  expect(selectForPool(selectTaskItems).map(({ state }) => state)).toEqual(['upcoming', 'off']);
});

test('a task saved in another time zone fires at its time of day in this one', async () => {
  const taskFromTokyo = { ...task, nextDueAt: '2027-07-15T00:00:00.000Z' };

  const { notifier } = await createTestStore({ tasks: [taskFromTokyo] });

  expect(listFireTimes(notifier)[0]).toBe('2027-07-15T13:00:00.000Z');
});

test('a scheduling failure does not lose the task', async () => {
  const { notifier, storage, dispatch } = await createTestStore();
  notifier.failsScheduling = true;

  await dispatch(addTasks(POOL_ID, [task]));

  expect((await readStoredData(storage)).tasks).toEqual([task]);
});

test('a Done response that is delivered twice logs the task once', async () => {
  const { notifier, clock, dispatch, getState } = await createTestStore({ tasks: [task] });
  clock.advanceHours(24);
  const response = { action: 'done', data: notifier.listDelivered()[0].data };

  await dispatch(applyNotificationResponse(response));
  clock.advanceHours(24);
  await dispatch(applyNotificationResponse(response));

  expect(getState().treatments).toHaveLength(1);
});

describe('over random task operations and clock advances', () => {
  /** States the rules a second time, without the app's task functions. */
  function listExpectedNotifications({ pools, tasks }, now) {
    return tasks
      .flatMap(({ id, poolId, enabled, snoozedUntil, nextDueAt, timeOfDay }) => {
        const { pause } = pools.find((pool) => pool.id === poolId);
        if (!enabled || pause?.reason === 'winter') return [];
        let dueAt = new Date(snoozedUntil ?? nextDueAt);
        if (pause && dueAt < toLocalDate(pause.resumeDate))
          dueAt = toLocalDate(pause.resumeDate, timeOfDay);
        const overdueAt = toLocalDate(shiftDateKey(toDateKey(dueAt), 1), toTimeOfDay(dueAt));
        return [dueAt, overdueAt].map((date) => ({ taskId: id, fireAt: date.toISOString() }));
      })
      .filter(({ fireAt }) => fireAt > now)
      .sort((left, right) => left.fireAt.localeCompare(right.fireAt))
      .slice(0, 60);
  }

  function toSortedKeys(notifications) {
    return notifications.map(({ taskId, fireAt }) => `${taskId} ${fireAt}`).sort();
  }

  const OPERATIONS = {
    complete: ({ target }) => completeTask(target.id),
    skip: ({ target }) => skipTask(target.id),
    snoozeHour: ({ target }) => snoozeTask(target.id, 'hour'),
    snoozeDay: ({ target }) => snoozeTask(target.id, 'tomorrow'),
    delete: ({ target }) => deleteTask(target.id),
    toggle: ({ target }) => updateTask({ ...target, enabled: !target.enabled }),
    edit: ({ target, count }) =>
      updateTask(
        createTask({ id: target.id, poolId: target.poolId, dueInDays: count, timeOfDay: '18:30' }),
      ),
    add: ({ count }) => addTasks(POOL_ID, [createTask({ dueInDays: count })]),
    undo: ({ lastChange }) => (lastChange ? undoTaskChange(lastChange) : reconcileNotifications()),
    away: ({ target, count, clock }) =>
      pauseReminders(target.poolId, {
        reason: 'away',
        resumeDate: shiftDateKey(toDateKey(clock.getNow()), count),
      }),
    close: ({ target }) => pauseReminders(target.poolId, { reason: 'winter' }),
    resume: ({ target }) => resumeReminders(target.poolId),
    advanceClock: ({ clock, count }) => {
      clock.advanceHours(count);
      return reconcileNotifications();
    },
    changePermission: ({ notifier, count }) => {
      notifier.permission = count % 4 === 0 ? 'denied' : 'granted';
      return reconcileNotifications();
    },
  };
  const steps = fc.record({
    name: fc.constantFrom(...Object.keys(OPERATIONS)),
    taskIndex: fc.nat(100),
    count: fc.integer({ min: 1, max: 60 }),
  });

  test('the scheduled set is always the soonest 60 of what the tasks call for', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(20, 70),
        fc.array(steps, { minLength: 10, maxLength: 19 }),
        async (taskCount, sequence) => {
          const pools = [createPool(), createPool({ id: 'pool-2' })];
          const tasks = Array.from({ length: taskCount }, (_, index) =>
            createTask({ poolId: pools[index % 2].id, dueInDays: index - 3 }),
          );
          const { dispatch, getState, clock, notifier } = await createTestStore({ pools, tasks });
          let lastChange = null;

          for (const { name, taskIndex, count } of sequence) {
            const target = getState().tasks[taskIndex % getState().tasks.length];
            const result = await dispatch(
              OPERATIONS[name]({ target, count, clock, notifier, lastChange }),
            );
            if (result?.previousTask) lastChange = result;

            const expected =
              notifier.permission === 'granted'
                ? listExpectedNotifications(getState(), clock.getNow())
                : [];
            expect(toSortedKeys(notifier.listPending())).toEqual(toSortedKeys(expected));
          }
        },
      ),
      { numRuns: 40 },
    );
  });
});
