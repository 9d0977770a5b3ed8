import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';
import { AppText, Icon, Row, Touchable } from '../common';

/** `options` maps each value to its label, and `icons` to its icon. */
export function TileGroup({ label, options, icons, value, onChange }) {
  const { colors } = useTheme();
  const entries = Object.entries(options);
  const width = entries.length === 2 ? '50%' : '33.3%';
  return (
    <Row role="radiogroup" aria-label={label} gap="none" align="stretch" wrap style={styles.grid}>
      {entries.map(([optionValue, optionLabel]) => {
        const isChecked = optionValue === value;
        const tileColors = isChecked
          ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
          : { borderColor: colors.border };
        return (
          <View key={optionValue} style={[styles.cell, { width }]}>
            <Touchable
              role="radio"
              label={optionLabel}
              isChecked={isChecked}
              onPress={() => onChange(optionValue)}
              style={[styles.tile, tileColors]}
            >
              <Icon
                name={icons[optionValue]}
                color={isChecked ? 'primary' : 'secondary'}
                size={sizes.largeIcon}
              />
              <AppText
                variant="badge"
                color={isChecked ? 'primary' : 'text'}
                align="center"
                isCompact
              >
                {optionLabel}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
    borderWidth: sizes.selectionBorder,
    borderRadius: radii.control,
  },
});
