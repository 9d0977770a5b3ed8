import { StyleSheet, Text } from 'react-native';

import { fontScaleLimits, typography } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

/** `variant` and `color` name tokens. `isCompact` limits text scaling inside fixed-width columns. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  fill,
  isCompact,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? fontScaleLimits.compact : fontScaleLimits.standard}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.shrink,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
});
