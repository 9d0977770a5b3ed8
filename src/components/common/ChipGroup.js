import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { RadioGroup } from './RadioGroup';
import { radii, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

/** Chips wrap inside a card, or with `isScrollable` scroll across the screen. */
export function ChipGroup({ isScrollable, ...groupProps }) {
  const { colors } = useTheme();
  const uncheckedColor = isScrollable ? colors.card : colors.track;
  const paddingHorizontal = isScrollable ? spacing.lg : spacing.md;

  function renderChip({ label, isChecked }) {
    const backgroundColor = isChecked ? colors.primary : uncheckedColor;
    return (
      <View style={[styles.chip, { backgroundColor, paddingHorizontal }]}>
        <AppText variant="label" color={isChecked ? 'card' : 'secondary'} align="center">
          {label}
        </AppText>
      </View>
    );
  }

  if (!isScrollable)
    return (
      <RadioGroup
        gap="sm"
        wrap
        optionStyle={styles.wrappedOption}
        renderOption={renderChip}
        {...groupProps}
      />
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      <RadioGroup gap="sm" renderOption={renderChip} {...groupProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { justifyContent: 'center', minHeight: sizes.touchTarget, borderRadius: radii.pill },
  wrappedOption: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
