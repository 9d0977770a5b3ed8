import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { isTaskScheduled } from './taskState';
import { toLocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { TREATMENT_KINDS } from '../treatments/treatmentKinds';

export const TASK_KINDS = {
  test: { label: 'Test the water', taskTitle: 'Test the water' },
  ...TREATMENT_KINDS,
};

export const INACTIVE_STATE_LABELS = { off: 'Off', paused: 'Paused' };

export function getTaskTitle(task) {
  return task.title ?? TASK_KINDS[task.kind].taskTitle;
}

export function describeInterval({ intervalDays }) {
  return intervalDays === 1 ? 'Every day' : `Every ${intervalDays} days`;
}

/** Returns the task's next date or its delay, or null when it has no date. */
export function describeDueAt({ task, state, dueAt }, { pool, formatter, now }) {
  if (!isTaskScheduled(task, pool)) return null;
  if (state === 'overdue')
    return `${formatCount(differenceInCalendarDays(now, dueAt), 'day')} overdue`;
  return formatter.formatDayTime(dueAt, now);
}

export function describePause({ resumeDate }, formatter, now) {
  return resumeDate
    ? `Until ${formatter.formatDate(toLocalDate(resumeDate), now)}`
    : 'Until you resume';
}
