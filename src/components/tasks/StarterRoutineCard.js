import { sizes } from '../../../styles';
import { describeInterval, getTaskTitle } from '../../domain/tasks/taskText';
import { AppText, Button, EmptyState, IconCircle, Row } from '../common';
import { WORK_ICONS } from '../icons';

export function StarterRoutineCard({ routine, onAdd }) {
  return (
    <EmptyState
      icon="calendar-check-outline"
      title="No reminders yet"
      text="Here is a routine that suits your pool. You can change any of it later."
    >
      {routine.map((task) => (
        <Row key={task.kind} gap="sm">
          <IconCircle icon={WORK_ICONS[task.kind]} size={sizes.marker} />
          <AppText variant="label" fill>
            {getTaskTitle(task)}
          </AppText>
          <AppText variant="detail" color="secondary">
            {describeInterval(task)}
          </AppText>
        </Row>
      ))}
      <Button variant="tonal" title="Use this routine" onPress={onAdd} />
    </EmptyState>
  );
}
