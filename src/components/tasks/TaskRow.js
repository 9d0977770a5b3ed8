import { useState } from 'react';

import { TaskMenuSheet } from './TaskMenuSheet';
import { spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import {
  describeDueAt,
  describeInterval,
  getTaskTitle,
  INACTIVE_STATE_LABELS,
} from '../../domain/tasks/taskText';
import { joinDetails } from '../../utils/text';
import { Badge, CardRow, IconButton, SwipeRow } from '../common';
import { WORK_ICONS } from '../icons';

const ACCESSIBILITY_ACTIONS = [
  { name: 'complete', label: 'Mark as done' },
  { name: 'delete', label: 'Delete' },
];

/** `actions` comes from useTaskActions. */
export function TaskRow({ item, actions }) {
  const scope = usePool();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { task, state } = item;
  const title = getTaskTitle(task);
  const isOverdue = state === 'overdue';
  const isSnoozed = state === 'upcoming' && task.snoozedUntil !== undefined;
  const inactiveLabel = INACTIVE_STATE_LABELS[state];
  const dueText = describeDueAt(item, scope);
  const intervalText = dueText ? describeInterval(task).toLowerCase() : describeInterval(task);
  const handlers = {
    complete: () => actions.handleComplete(task),
    delete: () => actions.handleDelete(task),
  };

  return (
    <>
      <SwipeRow
        gestureId={`swipe-${task.id}`}
        rightAction={{
          title: 'Done',
          icon: 'check-bold',
          color: 'ok',
          onTrigger: handlers.complete,
        }}
        leftAction={{
          title: 'Delete',
          icon: 'trash-can-outline',
          color: 'high',
          onTrigger: handlers.delete,
        }}
      >
        <CardRow
          icon={WORK_ICONS[task.kind]}
          tone={isOverdue ? 'high' : 'primary'}
          title={title}
          highlight={isOverdue && dueText}
          caption={joinDetails(!isOverdue && dueText, isSnoozed ? 'snoozed' : intervalText)}
          accessory={inactiveLabel && <Badge text={inactiveLabel} />}
          control={
            !inactiveLabel && (
              <IconButton
                icon="circle-outline"
                color="outline"
                size={spacing.section}
                label={`Complete ${title}`}
                onPress={handlers.complete}
              />
            )
          }
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => handlers[nativeEvent.actionName]?.()}
          onPress={() => setIsMenuOpen(true)}
        />
      </SwipeRow>
      {isMenuOpen && (
        <TaskMenuSheet item={item} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
