import { useDispatch } from 'react-redux';

import { Button, CardRow, Icon } from '../../components/common';
import { usePool } from '../../context/PoolContext';
import { calculateRetestAt } from '../../domain/plan/waits';
import { isPoolPaused } from '../../domain/tasks/taskState';
import { updatePool } from '../../store/thunks/poolThunks';
import { setRetestReminder } from '../../store/thunks/taskThunks';
import { NotificationNotice } from '../tasks/NotificationNotice';

export function RetestReminder({ plan, onNewTest }) {
  const dispatch = useDispatch();
  const { pool, formatter, now } = usePool();

  if (pool.retestAt > now) {
    const handleCancel = () => dispatch(updatePool(pool.id, { retestAt: undefined }));
    return (
      <>
        <CardRow
          icon="bell-check-outline"
          title="Retest reminder set"
          caption={formatter.formatDayTime(pool.retestAt, now)}
          control={
            <Button
              variant="pill"
              title="Cancel"
              label="Cancel retest reminder"
              onPress={handleCancel}
            />
          }
        />
        <NotificationNotice />
      </>
    );
  }

  const retestAt = calculateRetestAt(plan, now);
  if (retestAt <= now)
    return <Button variant="tonal" icon="test-tube" title="Retest now" onPress={onNewTest} />;
  if (isPoolPaused(pool, retestAt)) return null;
  return (
    <CardRow
      icon="bell-outline"
      title="Remind me to retest"
      caption={formatter.formatDayTime(retestAt, now)}
      accessory={<Icon name="plus" color="primary" />}
      onPress={() => dispatch(setRetestReminder(pool.id, retestAt))}
    />
  );
}
