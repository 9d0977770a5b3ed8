import { memo, useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button, ChipGroup, MetricTiles, Row } from '../../components/common';
import { InsightCard } from '../../components/history/InsightCard';
import { RangeStatsSheet, UsageSheet } from '../../components/history/StatsSheets';
import { TrendCard } from '../../components/history/TrendCard';
import { usePool } from '../../context/PoolContext';
import { listPoolParams, PARAMETERS } from '../../domain/chemistry/parameters';
import { calculateRangeStats } from '../../domain/history/calculateRangeStats';
import { findInsight } from '../../domain/insights/findInsight';
import { usePoolSelector } from '../../hooks/usePoolSelector';
import { selectAiInsight, selectInsightRequest } from '../../store/selectors/poolSelectors';
import { refreshAiInsight } from '../../store/thunks/insightThunks';
import { mapKeysToObject, takeWhile } from '../../utils/collections';
import { getWindowStart } from '../../utils/dates';

const DEFAULT_PARAM = 'ph';
const USAGE_MONTH_COUNTS = { 30: 6, 90: 6, 365: 12 };

function formatPercent(percent) {
  return percent === null ? '–' : `${percent}%`;
}

export const HistoryOverview = memo(function HistoryOverview({ tests, treatments }) {
  const dispatch = useDispatch();
  const { pool, formatter, now } = usePool();
  const insightRequest = usePoolSelector(selectInsightRequest);
  const aiInsight = usePoolSelector(selectAiInsight);
  const [param, setParam] = useState(DEFAULT_PARAM);
  const [dayCount, setDayCount] = useState(30);
  const [sheetName, setSheetName] = useState(null);

  useEffect(() => {
    dispatch(refreshAiInsight(pool.id));
  }, [dispatch, pool.id, insightRequest]);

  const periodTests = useMemo(() => {
    const startAt = getWindowStart(now, dayCount);
    return takeWhile(tests, ({ takenAt }) => takenAt >= startAt);
  }, [tests, now, dayCount]);
  const stats = calculateRangeStats(periodTests, pool);
  const paramLabels = mapKeysToObject(
    [DEFAULT_PARAM, ...listPoolParams(pool)],
    (key) => PARAMETERS[key].shortLabel,
  );
  const metrics = [
    { label: `${paramLabels[param]} in range`, value: formatPercent(stats.percentByParam[param]) },
    { label: 'Tests in range', value: formatPercent(stats.overallPercent) },
    { label: 'Tests', value: formatter.formatNumber(periodTests.length) },
  ];
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <ChipGroup
        label="Reading"
        options={paramLabels}
        value={param}
        onChange={setParam}
        isScrollable
      />
      <TrendCard
        param={param}
        tests={periodTests}
        dayCount={dayCount}
        onChangeDayCount={setDayCount}
      />
      <MetricTiles metrics={metrics} />
      <Row gap="sm">
        <Button
          variant="pill"
          icon="target"
          title="All readings"
          fill
          onPress={() => setSheetName('ranges')}
        />
        <Button
          variant="pill"
          icon="chart-bar"
          title="Chemical use"
          fill
          onPress={() => setSheetName('usage')}
        />
      </Row>
      <InsightCard
        ruleInsight={findInsight({ pool, tests, treatments, formatter, now })}
        aiInsight={aiInsight}
      />

      {sheetName === 'usage' && (
        <UsageSheet
          treatments={treatments}
          monthCount={USAGE_MONTH_COUNTS[dayCount]}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'ranges' && (
        <RangeStatsSheet stats={stats} dayCount={dayCount} onClose={closeSheet} />
      )}
    </>
  );
});
