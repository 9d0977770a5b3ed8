import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { AppText } from './AppText';
import { Button } from './Button';
import { Stack } from './Stack';
import { radii, spacing } from '../../../styles';

/** Open while mounted. `confirmation`, a `{ title, onPress }`, adds a destructive action. */
export function AppDialog({ title, text, dismissTitle = 'Cancel', confirmation, onDismiss }) {
  const { height } = useWindowDimensions();
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Stack role="alertdialog" aria-label={title} style={styles.content}>
          <AppText role="heading" variant="title" isCompact>
            {title}
          </AppText>
          <ScrollView style={{ maxHeight: height / 3 }}>
            <AppText color="secondary">{text}</AppText>
          </ScrollView>
          <Stack gap="sm" style={styles.actions}>
            {confirmation && <Button variant="danger" {...confirmation} />}
            <Button variant="tonal" title={dismissTitle} onPress={onDismiss} />
          </Stack>
        </Stack>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.hero },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  actions: { marginTop: spacing.xs },
});
