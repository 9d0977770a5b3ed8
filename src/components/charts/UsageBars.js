import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../styles';
import { usePool } from '../../context/PoolContext';
import { useTheme } from '../../context/ThemeContext';
import { formatProductLabel } from '../../domain/chemistry/products';
import { convertQuantity, toDoseQuantity } from '../../domain/units/quantities';
import { AppText, Row, Stack } from '../common';

const MAX_BAR_HEIGHT = 36;
const MONTHS_PER_ROW = 6;

/** `usage` is one product of calculateMonthlyUsage. */
export function UsageBars({ usage }) {
  const { colors } = useTheme();
  const { pool, formatter } = usePool();
  const peakAmount = Math.max(...usage.months.map(({ amount }) => amount));
  const { unit } = toDoseQuantity({ amount: peakAmount, unit: usage.unit }, pool.units);

  function formatAmount(amount) {
    const quantity = convertQuantity(amount, usage.unit, unit);
    return formatter.formatNumber(quantity, quantity < 1 ? 2 : 1);
  }

  return (
    <Stack gap="xs">
      <Row>
        <AppText variant="label" fill>
          {formatProductLabel(usage, formatter)}
        </AppText>
        <AppText
          variant="label"
          color="secondary"
        >{`${formatAmount(usage.amount)} ${unit}`}</AppText>
      </Row>
      <Row gap="none" align="flex-end" wrap style={styles.months}>
        {usage.months.map(({ startAt, amount }) => (
          <Stack
            key={startAt}
            accessible
            aria-label={`${formatter.formatMonth(startAt)}: ${formatAmount(amount)} ${unit}`}
            gap="xxs"
            style={styles.month}
          >
            {amount > 0 && (
              <AppText variant="badge" isCompact>
                {formatAmount(amount)}
              </AppText>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: (MAX_BAR_HEIGHT * amount) / peakAmount,
                  backgroundColor: amount > 0 ? colors.primary : colors.border,
                },
              ]}
            />
            <AppText variant="caption" color="secondary" isCompact>
              {formatter.formatMonth(startAt)}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  months: { rowGap: spacing.sm },
  month: { width: `${99.9 / MONTHS_PER_ROW}%`, alignItems: 'center' },
  bar: { width: sizes.marker, minHeight: spacing.xxs, borderRadius: spacing.xs },
});
