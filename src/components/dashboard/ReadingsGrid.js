import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { useTheme } from '../../context/ThemeContext';
import { findLatestTestsByParam } from '../../domain/chemistry/latestReadings';
import {
  formatReading,
  listOrderedPads,
  listVisiblePads,
  PARAMETERS,
} from '../../domain/chemistry/parameters';
import { getRanges } from '../../domain/chemistry/ranges';
import {
  getReadingStatus,
  isOutOfRange,
  STATUS_LABELS,
} from '../../domain/chemistry/readingStatus';
import { toDateKey } from '../../utils/dates';
import { AppText, Card, Icon, Row, Stack, STATUS_ICONS, StatusBadge } from '../common';

const EARLIER_COLUMN_WIDTH = 62;
const LATEST_COLUMN_WIDTH = 82;
// Narrower screens, or larger text, leave room for one earlier test only.
const MIN_WIDTH_FOR_THREE_TESTS = 355;
const NO_VALUE = '–';

function EarlierReading({ param, test, ranges }) {
  const { formatter } = usePool();
  const status = getReadingStatus(param, test, ranges);
  const color = isOutOfRange(status) ? status : 'text';
  return (
    <Row gap="none" justify="center" style={styles.earlierColumn}>
      {isOutOfRange(status) && (
        <Icon name={STATUS_ICONS[status]} color={color} size={sizes.badgeIcon} />
      )}
      <AppText variant="detail" color={color} isCompact>
        {test[param] == null ? NO_VALUE : formatter.formatNumber(test[param])}
      </AppText>
    </Row>
  );
}

/** `sourceTest` is the newest test that measured the reading, which may predate `latestTest`. */
function ReadingRow({ param, sourceTest, latestTest, earlierTests }) {
  const { pool, formatter, now } = usePool();
  const ranges = getRanges(pool);
  const { shortLabel } = PARAMETERS[param];
  const status = sourceTest && getReadingStatus(param, sourceTest, ranges);
  const age =
    sourceTest && sourceTest !== latestTest ? formatter.formatAge(sourceTest.takenAt, now) : null;
  const valueText = sourceTest ? formatReading(param, sourceTest[param], formatter) : 'not tested';
  const label = [`${shortLabel} ${valueText}`, STATUS_LABELS[status], age]
    .filter(Boolean)
    .join(', ');

  return (
    <Row accessible aria-label={label} gap="none" style={styles.row}>
      <Stack fill gap="none">
        <AppText variant="label" isCompact>
          {shortLabel}
        </AppText>
        {age && (
          <AppText variant="caption" color="secondary" isCompact>
            {age}
          </AppText>
        )}
      </Stack>
      {earlierTests.map((test) => (
        <EarlierReading key={test.id} param={param} test={test} ranges={ranges} />
      ))}
      <View aria-hidden style={styles.latestColumn}>
        <StatusBadge
          status={status}
          text={sourceTest ? formatter.formatNumber(sourceTest[param]) : NO_VALUE}
          style={styles.badge}
        />
      </View>
    </Row>
  );
}

/** `tests` is newest first and not empty. */
export function ReadingsGrid({ tests }) {
  const { pool, formatter, now } = usePool();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [latestTest] = tests;
  const earlierTests = tests
    .slice(1, width / fontScale < MIN_WIDTH_FOR_THREE_TESTS ? 2 : 3)
    .reverse();
  const testsByParam = findLatestTestsByParam(tests, pool);
  const visiblePads = listVisiblePads(pool);
  const params = listOrderedPads(pool).filter(
    (param) => visiblePads.includes(param) || latestTest[param] != null,
  );
  const panelWidth =
    earlierTests.length * EARLIER_COLUMN_WIDTH + LATEST_COLUMN_WIDTH + 2 * spacing.xs;

  function formatColumnTitle({ takenAt }) {
    return toDateKey(takenAt) === toDateKey(now) ? 'Today' : formatter.formatMonthDay(takenAt);
  }

  return (
    <Card padding="xs" gap="none">
      <View
        style={[
          styles.panel,
          { width: panelWidth, backgroundColor: colors.panel },
          earlierTests.length === 0 && styles.roundPanel,
        ]}
      >
        <View style={[styles.latestPill, { backgroundColor: colors.card }]} />
      </View>
      <View style={styles.rows}>
        <Row gap="none" style={styles.row}>
          <AppText variant="caption" color="secondary" fill isCompact>
            {earlierTests.length === 0 ? 'Last test' : `Last ${earlierTests.length + 1} tests`}
          </AppText>
          {earlierTests.map((test) => (
            <AppText
              key={test.id}
              variant="caption"
              align="center"
              isCompact
              style={styles.earlierColumn}
            >
              {formatColumnTitle(test)}
            </AppText>
          ))}
          <AppText variant="badge" align="center" isCompact style={styles.latestColumn}>
            {formatColumnTitle(latestTest)}
          </AppText>
        </Row>
        {params.map((param) => (
          <ReadingRow
            key={param}
            param={param}
            sourceTest={testsByParam[param]}
            latestTest={latestTest}
            earlierTests={earlierTests}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  roundPanel: { borderRadius: radii.card },
  latestPill: { flex: 1, width: LATEST_COLUMN_WIDTH, borderRadius: radii.card - spacing.xs },
  rows: { paddingLeft: spacing.md, paddingVertical: spacing.xxs },
  row: { minHeight: spacing.section, paddingVertical: spacing.xxs },
  earlierColumn: { width: EARLIER_COLUMN_WIDTH },
  latestColumn: { width: LATEST_COLUMN_WIDTH, paddingHorizontal: spacing.sm },
  badge: { paddingHorizontal: 0 },
});
