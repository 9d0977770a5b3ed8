import { getDueAt, getOverdueAt, isPoolPaused, isTaskScheduled } from './taskState';
import { getTaskTitle } from './taskText';
import { findById, sortByKey } from '../../utils/collections';

// iOS keeps only 64 pending notifications.
const MAX_NOTIFICATION_COUNT = 60;

function listTaskRequests(task, pool) {
  if (!isTaskScheduled(task, pool)) return [];
  const dueAt = getDueAt(task, pool);
  const content = {
    title: getTaskTitle(task),
    hasTaskActions: true,
    data: { poolId: pool.id, taskId: task.id, dueAt },
  };
  return [
    {
      reminderId: task.id,
      fireAt: dueAt,
      content: { ...content, body: `Due now for ${pool.name}` },
    },
    {
      reminderId: task.id,
      fireAt: getOverdueAt(dueAt),
      content: { ...content, body: `Overdue for ${pool.name}` },
    },
  ];
}

function listRetestRequests(pool) {
  if (!pool.retestAt || isPoolPaused(pool, pool.retestAt)) return [];
  const content = {
    title: 'Time to retest',
    body: `Dip a new strip in ${pool.name}`,
    hasTaskActions: false,
    data: { poolId: pool.id },
  };
  return [{ reminderId: `retest-${pool.id}`, fireAt: pool.retestAt, content }];
}

/** Returns every notification that should be pending at `now`, soonest first. */
export function listNotificationRequests({ pools, tasks, now }) {
  const requests = [
    ...tasks.flatMap((task) => listTaskRequests(task, findById(pools, task.poolId))),
    ...pools.flatMap(listRetestRequests),
  ].filter(({ fireAt }) => fireAt > now);
  return sortByKey(requests, 'fireAt').slice(0, MAX_NOTIFICATION_COUNT);
}
