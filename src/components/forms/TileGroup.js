import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';
import { AppText, Icon, RadioGroup } from '../common';

/** `icons` maps each option's value to its icon. */
export function TileGroup({ icons, ...groupProps }) {
  const { colors } = useTheme();
  const width = Object.keys(groupProps.options).length === 2 ? '50%' : '33.3%';

  function renderTile({ value, label, isChecked }) {
    const tileColors = isChecked
      ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
      : { borderColor: colors.border };
    return (
      <View style={[styles.tile, tileColors]}>
        <Icon
          name={icons[value]}
          color={isChecked ? 'primary' : 'secondary'}
          size={sizes.largeIcon}
        />
        <AppText variant="badge" color={isChecked ? 'primary' : 'text'} align="center" isCompact>
          {label}
        </AppText>
      </View>
    );
  }

  return (
    <RadioGroup
      gap="none"
      wrap
      style={styles.grid}
      optionStyle={[styles.cell, { width }]}
      renderOption={renderTile}
      {...groupProps}
    />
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
