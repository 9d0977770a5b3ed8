import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle, Path } from 'react-native-svg';

import { spacing, typography } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { useTheme } from '../../context/ThemeContext';
import { formatReading } from '../../domain/chemistry/parameters';
import { getRanges } from '../../domain/chemistry/ranges';
import { describeTarget, isOutOfRange } from '../../domain/chemistry/readingStatus';
import { buildChartRows } from '../../domain/history/buildChartRows';
import { describeSeries } from '../../domain/history/buildReadingSeries';
import { lowerFirstLetter } from '../../utils/text';
import { AppText, Row, Stack, StatusBadge } from '../common';

export const CHART_HEIGHT = 176;
// The screen's gutter and the card's padding, on both sides.
const HORIZONTAL_INSET = 4 * spacing.lg;
const Y_AXIS_WIDTH = 36;
const DENSE_POINT_COUNT = 45;

/** Out-of-range points are triangles that point the way, so they differ by more than color. */
function PointMarker({ x, y, status, size, colors }) {
  if (!isOutOfRange(status)) return <Circle cx={x} cy={y} r={size * 0.75} fill={colors.primary} />;
  const tipOffset = status === 'high' ? -size : size;
  const path = `M${x} ${y + tipOffset * 1.2}L${x + size * 1.15} ${y - tipOffset * 0.8}H${x - size * 1.15}Z`;
  return <Path d={path} fill={status === 'high' ? colors.high : colors.lowMark} />;
}

function createChartTheme(colors) {
  const { fontFamily, fontSize } = typography.caption;
  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.secondary,
    typography: { fontFamily, axisLabelSize: fontSize },
  };
}

/** `series` comes from buildReadingSeries and has at least one point. */
export function ReadingChart({ series, dayCount }) {
  const { colors } = useTheme();
  const { pool, formatter, now } = usePool();
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(null);
  const [selectedAt, setSelectedAt] = useState(null);
  const { param, points, band, domain } = series;
  const rows = useMemo(() => buildChartRows(points, dayCount, now), [points, dayCount, now]);

  const selectedPoint =
    points.find(({ takenAt }) => takenAt === selectedAt) ?? points[points.length - 1];
  const isDense = points.length > DENSE_POINT_COUNT;
  const [startTime, endTime] = [rows[0].date.getTime(), rows[rows.length - 1].date.getTime()];

  return (
    <Stack gap="none">
      <Row gap="sm" aria-live="polite">
        <AppText variant="title" isCompact>
          {formatReading(param, selectedPoint.value, formatter)}
        </AppText>
        {selectedPoint.status && <StatusBadge status={selectedPoint.status} />}
        <AppText variant="caption" color="secondary" align="right" fill isCompact>
          {formatter.formatDayTime(selectedPoint.takenAt, now)}
        </AppText>
      </Row>
      <View
        style={styles.chart}
        onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      >
        <LineChart
          accessibilityLabel={describeSeries(series, dayCount, formatter)}
          data={rows}
          xKey="date"
          series={[
            {
              yKey: 'value',
              color: colors.primary,
              strokeWidth: isDense ? 1 : 2,
              strokeOpacity: isDense ? 0.3 : 1,
            },
          ]}
          width={measuredWidth || windowWidth - HORIZONTAL_INSET}
          height={CHART_HEIGHT}
          theme={createChartTheme(colors)}
          curve="linear"
          decimation={false}
          legend={false}
          labelStrategy="hide"
          formatXLabel={() => ''}
          yDomain={{ min: domain[0], max: domain[1], nice: false }}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          formatYLabel={(value) => formatter.formatNumber(value)}
          referenceBands={
            band ? [{ y1: band.min, y2: band.max, color: colors.okTint, opacity: 1 }] : []
          }
          renderDot={({ x, y, dataIndex }) => (
            <PointMarker
              x={x}
              y={y}
              status={rows[dataIndex].status}
              size={isDense ? 2 : 4.5}
              colors={colors}
            />
          )}
          renderActiveDot={({ x, y }) => (
            <Circle
              cx={x}
              cy={y}
              r={spacing.sm}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
          selectedIndex={rows.findIndex(({ takenAt }) => takenAt === selectedPoint.takenAt)}
          interaction={{ mode: 'tap', onSelect: ({ index }) => setSelectedAt(rows[index].takenAt) }}
        />
      </View>
      <Row aria-hidden justify="space-between" style={styles.timeAxis}>
        {[startTime, (startTime + endTime) / 2, endTime].map((time) => (
          <AppText key={time} variant="caption" color="secondary" isCompact>
            {formatter.formatDate(time, now)}
          </AppText>
        ))}
      </Row>
      <Row gap="xs" justify="center" style={styles.legend}>
        {band && <View style={[styles.bandSample, { backgroundColor: colors.okTint }]} />}
        <AppText variant="caption" color="secondary">
          {`Target: ${lowerFirstLetter(describeTarget(param, getRanges(pool), formatter))}`}
        </AppText>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding that the chart adds on its own.
  chart: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
  timeAxis: { paddingLeft: Y_AXIS_WIDTH, paddingRight: spacing.sm },
  legend: { marginTop: spacing.sm },
  bandSample: { width: spacing.lg, height: spacing.md, borderRadius: spacing.xs },
});
