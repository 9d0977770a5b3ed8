import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { radii, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';
import { STATUS_LABELS } from '../../domain/chemistry/readingStatus';

export const STATUS_ICONS = { low: 'arrow-down', ok: 'check', high: 'arrow-up' };

export function Badge({ text, label = text, icon, tone = 'secondary', style }) {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      aria-label={label}
      gap="none"
      justify="center"
      style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      {icon && <Icon name={icon} color={tone} size={sizes.badgeIcon} />}
      <AppText variant="badge" color={tone} isCompact style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

/** Shows a reading's status as an icon and a color, with `text` or the status word. */
export function StatusBadge({ status, text, style }) {
  const statusLabel = STATUS_LABELS[status];
  return (
    <Badge
      text={text ?? statusLabel}
      label={[text, statusLabel].filter(Boolean).join(', ')}
      icon={STATUS_ICONS[status]}
      tone={status ?? 'secondary'}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.pill },
  text: { paddingHorizontal: spacing.xxs },
});
