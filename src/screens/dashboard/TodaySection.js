import { CardRow, SectionTitle } from '../../components/common';
import { getProductIcon } from '../../components/icons';
import { TaskRow } from '../../components/tasks/TaskRow';
import { usePool } from '../../context/PoolContext';
import { isLowStock } from '../../domain/inventory/stock';
import { formatRuns, SEASON_LABELS } from '../../domain/pump/pumpText';
import { isDueByToday, isPoolClosed, isPoolPaused } from '../../domain/tasks/taskState';
import { describePause, getTaskTitle } from '../../domain/tasks/taskText';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { ROUTES } from '../../navigation/routes';
import { selectPumpDay, selectTaskItems } from '../../store/selectors/poolSelectors';
import { selectPoolChemicals } from '../../store/selectors/recordSelectors';
import { joinDetails, lowerFirstLetter } from '../../utils/text';

function getPumpRowProps({ hours, runs, season }, { pool, formatter }) {
  if (isPoolClosed(pool))
    return {
      icon: 'snowflake',
      title: 'Closed for winter',
      caption: 'No pump hours until you reopen',
    };
  return {
    icon: 'pump',
    title: `Run the pump ${formatter.formatNumber(hours)} h`,
    caption: joinDetails(formatRuns(runs, formatter), SEASON_LABELS[season]),
  };
}

function getNoTaskRowProps(taskItems, { pool, formatter, now }) {
  if (isPoolPaused(pool, now)) {
    return {
      icon: 'pause',
      title: 'Reminders are paused',
      caption: describePause(pool.pause, formatter, now),
    };
  }
  const nextItem = taskItems.find(({ state }) => state === 'upcoming');
  if (!nextItem)
    return {
      icon: 'bell-outline',
      title: 'Set up reminders',
      caption: 'For testing, brushing and the filter',
    };
  return {
    icon: 'check',
    tone: 'ok',
    title: 'Nothing due today',
    caption: `Next: ${joinDetails(getTaskTitle(nextItem.task), formatter.formatDay(nextItem.dueAt, now))}`,
  };
}

export function TodaySection({ taskActions }) {
  const scope = usePool();
  const { pool, formatter, now } = scope;
  const openScreen = useOpenScreen();
  const pumpDay = usePoolSelector(selectPumpDay);
  const taskItems = usePoolSelector(selectTaskItems);
  const lowChemicals = usePoolSelector(selectPoolChemicals).filter(isLowStock);
  const dueItems = taskItems.filter(({ task }) => isDueByToday(task, pool, now));

  return (
    <>
      <SectionTitle>Today</SectionTitle>
      <CardRow {...getPumpRowProps(pumpDay, scope)} onPress={() => openScreen(ROUTES.pump)} />
      {dueItems.map((item) => (
        <TaskRow key={item.task.id} item={item} actions={taskActions} />
      ))}
      {dueItems.length === 0 && (
        <CardRow
          {...getNoTaskRowProps(taskItems, scope)}
          onPress={() => openScreen(ROUTES.tasks)}
        />
      )}
      {lowChemicals.map((chemical) => (
        <CardRow
          key={chemical.id}
          icon={getProductIcon(chemical)}
          tone="low"
          title={`Low on ${lowerFirstLetter(chemical.name)}`}
          caption={`${formatter.formatQuantity(chemical)} left`}
          onPress={() => openScreen(ROUTES.inventory, { filter: 'needed' })}
        />
      ))}
    </>
  );
}
