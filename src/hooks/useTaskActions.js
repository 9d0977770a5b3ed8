import { useDispatch } from 'react-redux';

import { useOpenScreen } from './useOpenScreen';
import { useTapCooldown } from './useTapCooldown';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { getTaskTitle } from '../domain/tasks/taskText';
import { ROUTES } from '../navigation/routes';
import {
  completeTask,
  deleteTask,
  skipTask,
  snoozeTask,
  undoTaskChange,
} from '../store/thunks/taskThunks';

/** Returns the handlers of a task row. Each change is announced with an Undo. */
export function useTaskActions() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const showToast = useToast();
  const { haptics } = useServices();
  const { isCoolingDown, startCooldown } = useTapCooldown();

  function applyChange(thunk, outcome) {
    const change = dispatch(thunk);
    if (!change) return false;
    startCooldown();
    showToast(`${outcome}: ${getTaskTitle(change.previousTask)}`, {
      label: 'Undo',
      onPress: () => dispatch(undoTaskChange(change)),
    });
    return true;
  }

  function handleComplete(task) {
    // Saving the test is what completes this kind of task.
    if (task.kind === 'test') openScreen(ROUTES.test);
    else if (applyChange(completeTask(task.id), 'Done')) haptics.playSuccess();
    else showToast(`Already done today: ${getTaskTitle(task)}`);
  }

  return {
    isCoolingDown,
    handleComplete,
    handleDelete: (task) => applyChange(deleteTask(task.id), 'Deleted'),
    handleSkip: (task) => applyChange(skipTask(task.id), 'Skipped once'),
    handleSnooze: (task, duration) => applyChange(snoozeTask(task.id, duration), 'Snoozed'),
    handleEdit: (task) => openScreen(ROUTES.taskForm, { taskId: task.id }),
  };
}
