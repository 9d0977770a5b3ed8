import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { usePool } from '../../context/PoolContext';
import { PARAMETERS } from '../../domain/chemistry/parameters';
import { buildReadingSeries } from '../../domain/history/buildReadingSeries';
import { lowerFirstLetter } from '../../utils/text';
import { CHART_HEIGHT, ReadingChart } from '../charts/ReadingChart';
import { AppText, Card, IconCircle, SegmentedControl, Stack } from '../common';

const PERIOD_LABELS = { 30: '30 days', 90: '90 days', 365: '365 days' };

export function TrendCard({ param, tests, dayCount, onChangeDayCount }) {
  const { pool } = usePool();
  const series = useMemo(() => buildReadingSeries(tests, pool, param), [tests, pool, param]);
  return (
    <Card>
      <SegmentedControl
        label="Period"
        options={PERIOD_LABELS}
        value={String(dayCount)}
        onChange={(value) => onChangeDayCount(Number(value))}
      />
      {series.points.length > 0 ? (
        <ReadingChart series={series} dayCount={dayCount} />
      ) : (
        <Stack gap="sm" style={styles.empty}>
          <IconCircle icon="chart-timeline-variant" />
          <AppText
            variant="strong"
            align="center"
          >{`No ${lowerFirstLetter(PARAMETERS[param].shortLabel)} readings in ${dayCount} days`}</AppText>
          <AppText variant="detail" color="secondary" align="center">
            Include this pad in your next test to start its chart.
          </AppText>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: CHART_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
