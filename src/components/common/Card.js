import { StyleSheet } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { Stack } from './Stack';
import { radii, shadows, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

/** `padding` and `gap` name spacing tokens, or are 'none'. */
export function Card({ padding = 'lg', gap, style, children }) {
  const { colors } = useTheme();
  return (
    <PaperCard mode="contained" style={[styles.card, { backgroundColor: colors.card }, style]}>
      <CardContent padding={padding} gap={gap}>
        {children}
      </CardContent>
    </PaperCard>
  );
}

// Paper's Card passes layout props to its direct children; this component keeps them off the view.
function CardContent({ padding, gap, children }) {
  return (
    <Stack gap={gap} style={{ padding: spacing[padding] }}>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radii.card },
});
