import { Fragment, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { NotificationNotice } from './NotificationNotice';
import { Button, CardRow, Screen, SectionTitle } from '../../components/common';
import { PauseSheet } from '../../components/tasks/PauseSheet';
import { StarterRoutineCard } from '../../components/tasks/StarterRoutineCard';
import { TaskRow } from '../../components/tasks/TaskRow';
import { WeekStrip } from '../../components/tasks/WeekStrip';
import { usePool } from '../../context/PoolContext';
import { useServices } from '../../context/ServicesContext';
import { buildStarterRoutine } from '../../domain/tasks/buildStarterRoutine';
import { buildWeekStrip } from '../../domain/tasks/buildWeekStrip';
import { isPoolClosed, isPoolPaused } from '../../domain/tasks/taskState';
import { describePause } from '../../domain/tasks/taskText';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { useTaskActions } from '../../hooks/useTaskActions';
import { ROUTES } from '../../navigation/routes';
import { selectTaskItems } from '../../store/selectors/poolSelectors';
import {
  selectPoolTests,
  selectPoolTreatments,
  selectSession,
} from '../../store/selectors/recordSelectors';
import { addStarterRoutine, pauseReminders, resumeReminders } from '../../store/thunks/taskThunks';

const GROUP_TITLES = {
  overdue: 'Overdue',
  due: 'Due now',
  upcoming: 'Upcoming',
  paused: 'After the pause',
  off: 'Switched off',
};

export function TasksScreen() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const { firstWeekday } = useServices().region;
  const { pool, formatter, now } = usePool();
  const taskItems = usePoolSelector(selectTaskItems);
  const tests = usePoolSelector(selectPoolTests);
  const treatments = usePoolSelector(selectPoolTreatments);
  const isDenied = useSelector(selectSession).notificationPermission === 'denied';
  const actions = useTaskActions();
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const isPaused = isPoolPaused(pool, now);
  const hasTasks = taskItems.length > 0;

  return (
    <Screen
      title="Tasks"
      headerAction={
        !isPaused && {
          icon: 'pause-circle-outline',
          label: 'Pause reminders',
          onPress: () => setIsPauseSheetOpen(true),
        }
      }
      floatingAction={{ title: 'Add reminder', onPress: () => openScreen(ROUTES.taskForm) }}
      ignoresTouches={actions.isCoolingDown}
    >
      {(hasTasks || isDenied) && <NotificationNotice />}
      {isPaused && (
        <CardRow
          icon={isPoolClosed(pool) ? 'snowflake' : 'airplane'}
          title={isPoolClosed(pool) ? 'Closed for winter' : 'Away'}
          caption={describePause(pool.pause, formatter, now)}
          control={
            <Button
              variant="pill"
              title="Resume"
              onPress={() => dispatch(resumeReminders(pool.id))}
            />
          }
        />
      )}
      {hasTasks ? (
        <WeekStrip
          days={buildWeekStrip({ taskItems, pool, tests, treatments, firstWeekday, now })}
        />
      ) : (
        <StarterRoutineCard
          routine={buildStarterRoutine(pool, now)}
          onAdd={() => dispatch(addStarterRoutine(pool.id))}
        />
      )}
      {Object.entries(GROUP_TITLES).map(([state, title]) => {
        const items = taskItems.filter((item) => item.state === state);
        return (
          <Fragment key={state}>
            {items.length > 0 && <SectionTitle>{title}</SectionTitle>}
            {items.map((item) => (
              <TaskRow key={item.task.id} item={item} actions={actions} />
            ))}
          </Fragment>
        );
      })}
      {isPauseSheetOpen && (
        <PauseSheet
          onPause={(pause) => dispatch(pauseReminders(pool.id, pause))}
          onClose={() => setIsPauseSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
