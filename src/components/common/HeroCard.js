import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Stack } from './Stack';
import { radii, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

export function HeroCard({ children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors.heroGradient} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Svg
        aria-hidden
        width="100%"
        height={spacing.page}
        viewBox="0 0 360 48"
        preserveAspectRatio="none"
        style={styles.waves}
      >
        <Path d="M0 16Q60 0 130 16T260 16T360 10V48H0Z" fill={colors.wave} />
        <Path d="M0 34Q80 14 170 30T360 22V48H0Z" fill={colors.wave} />
      </Svg>
      <Stack gap="xs" style={styles.content}>
        {children}
      </Stack>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  waves: { position: 'absolute', bottom: 0 },
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
});
