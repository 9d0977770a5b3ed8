import {
  createPool,
  createTask,
  createTreatment,
  getTimestamp,
  NOW,
} from '../../../../dev/scenarios/factories';
import { buildStarterRoutine } from '../../../../src/domain/tasks/buildStarterRoutine';
import { calculateNextDueAt } from '../../../../src/domain/tasks/calculateNextDueAt';
import { completeTasksByTreatment } from '../../../../src/domain/tasks/taskCompletion';
import { getTaskState } from '../../../../src/domain/tasks/taskState';
import { skipOccurrence, snoozeOccurrence } from '../../../../src/domain/tasks/taskTransitions';

const pool = createPool();

test.each([
  ['2027-03-10T18:40:00-05:00', '2027-03-17T13:00:00.000Z'],
  ['2027-11-03T23:30:00-04:00', '2027-11-10T14:00:00.000Z'],
])(
  'a weekly 09:00 task done at %s keeps its time across the clock change',
  (doneAt, expectedDueAt) => {
    expect(calculateNextDueAt({ doneAt, intervalDays: 7, timeOfDay: '09:00' })).toBe(expectedDueAt);
  },
);

test.each([
  [0, '08:59', 'upcoming'],
  [0, '09:00', 'due'],
  [1, '08:59', 'due'],
  [1, '09:00', 'overdue'],
])('a 09:00 task on day %d at %s is %s', (dayOffset, timeOfDay, expectedState) => {
  expect(getTaskState(createTask(), pool, getTimestamp(dayOffset, timeOfDay))).toBe(expectedState);
});

test.each([
  [5, '23:59', 'paused'],
  [6, '00:00', 'upcoming'],
  [6, '09:00', 'due'],
])(
  'paused until day 6, an overdue task on day %d at %s is %s',
  (dayOffset, timeOfDay, expectedState) => {
    const pausedPool = createPool({ pause: { reason: 'away', resumeDate: '2027-07-20' } });

    expect(
      getTaskState(createTask({ dueInDays: -3 }), pausedPool, getTimestamp(dayOffset, timeOfDay)),
    ).toBe(expectedState);
  },
);

test.each([
  ['hour', getTimestamp(0, '11:00')],
  ['tomorrow', getTimestamp(1, '09:00')],
])('snoozing an overdue task by "%s" counts from now', (duration, expectedTime) => {
  expect(snoozeOccurrence(createTask({ dueInDays: -3 }), pool, duration, NOW).snoozedUntil).toBe(
    expectedTime,
  );
});

test.each([
  [-16, 5],
  [0, 7],
  [2, 9],
])('skipping a weekly task due on day %d moves it to day %d', (dueInDays, expectedDay) => {
  expect(skipOccurrence(createTask({ dueInDays }), pool, NOW).nextDueAt).toBe(
    getTimestamp(expectedDay, '09:00'),
  );
});

test.each([
  ['completes an overdue task', { dueInDays: -2 }, {}, 1],
  ['completes a task due later today', { timeOfDay: '18:00' }, {}, 1],
  ['leaves a task due tomorrow', { dueInDays: 1 }, {}, 0],
  ['leaves a task of another type', { kind: 'vacuum' }, {}, 0],
  ['leaves a task that is off', { enabled: false }, {}, 0],
  ['never moves a task backwards', {}, { at: getTimestamp(-10) }, 0],
  [
    'does not match "other" by type alone',
    { kind: 'other', title: 'Check the cover' },
    { kind: 'other' },
    0,
  ],
  [
    'matches "other" by title',
    { kind: 'other', title: 'Check the cover' },
    { kind: 'other', title: 'check the cover' },
    1,
  ],
])('a logged treatment %s', (title, taskFields, treatmentFields, expectedCount) => {
  const completedTasks = completeTasksByTreatment({
    tasks: [createTask(taskFields)],
    pool,
    treatment: createTreatment(treatmentFields),
    now: NOW,
  });

  expect(completedTasks).toHaveLength(expectedCount);
});

test('the starter routine has nothing due at once', () => {
  expect(buildStarterRoutine(pool, NOW).filter(({ nextDueAt }) => nextDueAt <= NOW)).toEqual([]);
});

test('the starter routine of a salt pool includes the cell', () => {
  expect(buildStarterRoutine(createPool({ sanitizer: 'salt' }), NOW).at(-1).title).toBe(
    'Inspect the salt cell',
  );
});
