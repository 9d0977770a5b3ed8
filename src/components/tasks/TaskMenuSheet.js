import { getTaskTitle } from '../../domain/tasks/taskText';
import { ListRow, Sheet } from '../common';

function listMenuOptions({ task, state }, actions) {
  const isDue = state === 'due' || state === 'overdue';
  return [
    {
      icon: 'check',
      tone: 'ok',
      title: task.kind === 'test' ? 'Test now' : 'Mark as done',
      onSelect: () => actions.handleComplete(task),
    },
    isDue && {
      icon: 'alarm-snooze',
      title: 'Snooze for an hour',
      onSelect: () => actions.handleSnooze(task, 'hour'),
    },
    isDue && {
      icon: 'weather-sunset-up',
      title: 'Snooze until tomorrow',
      onSelect: () => actions.handleSnooze(task, 'tomorrow'),
    },
    (isDue || state === 'upcoming') && {
      icon: 'skip-next-outline',
      title: 'Skip once',
      onSelect: () => actions.handleSkip(task),
    },
    { icon: 'pencil-outline', title: 'Edit', onSelect: () => actions.handleEdit(task) },
    {
      icon: 'trash-can-outline',
      tone: 'high',
      title: 'Delete',
      onSelect: () => actions.handleDelete(task),
    },
  ].filter(Boolean);
}

export function TaskMenuSheet({ item, actions, onClose }) {
  function handleSelect(onSelect) {
    onClose();
    onSelect();
  }

  return (
    <Sheet title={getTaskTitle(item.task)} isList onClose={onClose}>
      {listMenuOptions(item, actions).map(({ onSelect, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          accessory={null}
          onPress={() => handleSelect(onSelect)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
