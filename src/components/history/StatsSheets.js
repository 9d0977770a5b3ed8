import { usePool } from '../../context/PoolContext';
import { PARAMETERS } from '../../domain/chemistry/parameters';
import { calculateMonthlyUsage } from '../../domain/history/calculateMonthlyUsage';
import { UsageBars } from '../charts/UsageBars';
import { AppText, ProgressBar, Row, Sheet, Stack } from '../common';

export function RangeStatsSheet({ stats, dayCount, onClose }) {
  return (
    <Sheet title={`In range, last ${dayCount} days`} onClose={onClose}>
      {Object.entries(stats.percentByParam).map(([param, percent]) => (
        <Stack key={param} gap="xs">
          <Row justify="space-between">
            <AppText variant="label">{PARAMETERS[param].shortLabel}</AppText>
            <AppText variant="label" color="secondary">
              {percent === null ? 'Not tested' : `${percent}%`}
            </AppText>
          </Row>
          <ProgressBar
            label={`${PARAMETERS[param].shortLabel} in range`}
            fraction={(percent ?? 0) / 100}
            color="ok"
          />
        </Stack>
      ))}
    </Sheet>
  );
}

export function UsageSheet({ treatments, monthCount, onClose }) {
  const { now } = usePool();
  const usages = calculateMonthlyUsage({ treatments, monthCount, now });
  return (
    <Sheet title={`Chemical use, last ${monthCount} months`} onClose={onClose}>
      <Stack gap="xl">
        {usages.map((usage) => (
          <UsageBars key={usage.key} usage={usage} />
        ))}
        {usages.length === 0 && (
          <AppText color="secondary">
            No doses in this time. Those you mark as done or log show up here, month by month.
          </AppText>
        )}
      </Stack>
    </Sheet>
  );
}
