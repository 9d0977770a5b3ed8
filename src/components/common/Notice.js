import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable } from './Touchable';
import { radii, sizes, spacing } from '../../../styles';
import { useTheme } from '../../context/ThemeContext';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  ok: 'check',
  low: 'alert-outline',
  high: 'alert-circle-outline',
};

/** With `action`, a `{ title, onPress }`, the whole notice is that action's button. */
export function Notice({ text, tone = 'low', icon = DEFAULT_ICONS[tone], action, isCompact }) {
  const { colors } = useTheme();
  const content = (
    <Row
      gap="sm"
      align="flex-start"
      role={tone === 'high' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} color={tone} size={sizes.smallIcon} />
      <Stack fill gap="xs">
        <AppText variant="label" color={tone} isCompact={isCompact}>
          {text}
        </AppText>
        {action && (
          <Row gap="none">
            <AppText variant="strong" color={tone}>
              {action.title}
            </AppText>
            <Icon name="chevron-right" color={tone} />
          </Row>
        )}
      </Stack>
    </Row>
  );
  if (!action) return content;
  return (
    <Touchable label={`${action.title}. ${text}`} onPress={action.onPress}>
      {content}
    </Touchable>
  );
}

/** A line of secondary text behind a small icon. */
export function Hint({ icon, text }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} color="secondary" size={sizes.smallIcon} />
      <AppText variant="detail" color="secondary" fill>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
