import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './IconCircle';
import { Stack } from './Stack';
import { sizes, spacing } from '../../../styles';

/** `children` are the actions that lead on from this state. */
export function EmptyState({ icon, tone, title, text, children }) {
  return (
    <Card padding="xl">
      <Stack gap="sm" style={styles.message}>
        <IconCircle icon={icon} tone={tone} size={sizes.illustration} />
        <AppText role="heading" variant="title" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {text}
        </AppText>
      </Stack>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
});
