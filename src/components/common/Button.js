import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { radii, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

const VARIANTS = {
  primary: { color: 'onAction', textVariant: 'strong', shape: 'block' },
  tonal: { color: 'primary', background: 'primaryTint', textVariant: 'strong', shape: 'block' },
  danger: { color: 'high', background: 'highTint', textVariant: 'strong', shape: 'block' },
  pill: { color: 'primary', background: 'primaryTint', textVariant: 'label', shape: 'pill' },
  text: { color: 'primary', textVariant: 'label', shape: 'text' },
};

export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  fill,
  isBusy,
  isDisabled,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { color, background, textVariant, shape } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      isBusy={isBusy}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[shape],
        { backgroundColor: colors[background] },
        fill && styles.fill,
        style,
      ]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={colors.actionGradient}
          start={[0, 0.5]}
          end={[1, 0.5]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && (
        <Icon name={icon} color={color} size={shape === 'block' ? sizes.icon : sizes.smallIcon} />
      )}
      <AppText variant={textVariant} color={color} align="center" isCompact>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: spacing.xs,
    overflow: 'hidden',
  },
  block: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    gap: spacing.sm,
    borderRadius: radii.control,
  },
  pill: { paddingHorizontal: spacing.md, borderRadius: radii.pill },
  text: { flexShrink: 1 },
  fill: { flex: 1 },
});
