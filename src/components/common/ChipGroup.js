import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { radii, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

/** `options` maps each value to its label. Chips wrap in a card, or scroll across the screen. */
export function ChipGroup({ label, options, value, onChange, isScrollable }) {
  const { colors } = useTheme();
  const uncheckedColor = isScrollable ? colors.card : colors.track;
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={!isScrollable}>
      {Object.entries(options).map(([optionValue, optionLabel]) => {
        const isChecked = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            label={optionLabel}
            isChecked={isChecked}
            onPress={() => onChange(optionValue)}
            style={[
              styles.chip,
              !isScrollable && styles.wrappedChip,
              { backgroundColor: isChecked ? colors.primary : uncheckedColor },
            ]}
          >
            <AppText variant="label" color={isChecked ? 'card' : 'secondary'} align="center">
              {optionLabel}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  wrappedChip: { flexGrow: 1, flexShrink: 1, minWidth: '28%', paddingHorizontal: spacing.md },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg },
});
