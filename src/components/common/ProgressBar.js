import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';
import { clampNumber } from '../../utils/numbers';

export function ProgressBar({ fraction, label, color = 'primary' }) {
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.progressBar, borderRadius: radii.pill },
});
