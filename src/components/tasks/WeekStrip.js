import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { toLocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { AppText, Card, Circle, Icon, Row, Stack } from '../common';

const DAY_STYLES = {
  overdue: { color: 'high', background: 'highTint', icon: 'exclamation-thick' },
  planned: { color: 'primary', background: 'primaryTint', icon: 'circle-medium' },
  done: { color: 'ok', background: 'okTint', icon: 'check-bold' },
  free: { color: 'secondary', background: 'card' },
};

function describeDay({ status, taskCount }) {
  if (status === 'done') return 'work logged';
  return status === 'free' ? 'nothing due' : `${formatCount(taskCount, 'task')} ${status}`;
}

export function WeekStrip({ days }) {
  const { formatter, now } = usePool();
  return (
    <Card padding="sm">
      <Row gap="none" align="flex-start">
        {days.map((day) => {
          const date = toLocalDate(day.dateKey);
          const { color, background, icon } = DAY_STYLES[day.status];
          return (
            <Stack
              key={day.dateKey}
              accessible
              aria-label={`${formatter.formatDay(date, now)}: ${describeDay(day)}`}
              fill
              gap="xxs"
              style={styles.day}
            >
              <AppText variant="caption" color="secondary" isCompact>
                {formatter.formatWeekday(date)}
              </AppText>
              <Circle
                color={day.isToday ? 'primary' : background}
                size={sizes.iconCircle - spacing.xs}
              >
                <AppText variant="label" color={day.isToday ? 'card' : color} isCompact>
                  {date.getDate()}
                </AppText>
              </Circle>
              {icon && <Icon name={icon} color={color} size={spacing.md} />}
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingTop: spacing.xs },
});
