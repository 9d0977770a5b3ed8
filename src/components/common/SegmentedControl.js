import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { radii, shadows, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

/** `options` maps each value to its label. */
export function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {Object.entries(options).map(([optionValue, optionLabel], index, { length }) => {
        const isChecked = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            label={optionLabel}
            isChecked={isChecked}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, length < 4 && styles.equalWidth]}
          >
            {isChecked && <View style={[styles.thumb, { backgroundColor: colors.thumb }]} />}
            <AppText
              variant="label"
              color={isChecked ? 'text' : 'secondary'}
              align="center"
              isCompact
            >
              {optionLabel}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  equalWidth: { flexBasis: 0 },
  thumb: {
    ...shadows.card,
    position: 'absolute',
    inset: spacing.xxs,
    borderRadius: radii.control - spacing.xxs,
  },
});
