import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { RadioGroup } from './RadioGroup';
import { radii, shadows, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

// With more segments than this, equal widths would wrap the longer labels on a small phone.
const MAX_EQUAL_SEGMENT_COUNT = 3;

export function SegmentedControl(groupProps) {
  const { colors } = useTheme();
  const hasEqualWidths = Object.keys(groupProps.options).length <= MAX_EQUAL_SEGMENT_COUNT;

  function renderSegment({ label, isChecked }) {
    return (
      <>
        {isChecked && <View style={[styles.thumb, { backgroundColor: colors.thumb }]} />}
        <AppText variant="label" color={isChecked ? 'text' : 'secondary'} align="center" isCompact>
          {label}
        </AppText>
      </>
    );
  }

  return (
    <RadioGroup
      gap="none"
      style={[styles.track, { backgroundColor: colors.track }]}
      optionStyle={[styles.segment, hasEqualWidths && styles.equalWidth]}
      renderOption={renderSegment}
      {...groupProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.control },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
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
