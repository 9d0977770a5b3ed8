import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Stack';
import { radii, shadows, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

/** `metrics` is a list of `{ label, value }`. */
export function MetricTiles({ metrics }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" align="stretch">
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: colors.card }]}
        >
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit isCompact>
            {value}
          </AppText>
          <AppText variant="caption" color="secondary" isCompact>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...shadows.card,
    flex: 1,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
  },
});
