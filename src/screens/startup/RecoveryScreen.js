import { Button, EmptyState, Screen } from '../../components/common';
import { useRestore } from '../../hooks/useRestore';
import { RestoreDialogs } from '../settings/RestoreDialogs';

const MESSAGES = {
  unreadable: {
    title: 'Your data did not open',
    text: 'Dipwell could not read what is saved on this phone, and has not changed it. Try again, restart the phone, or restore a backup.',
  },
  newer_version: {
    title: 'Update Dipwell',
    text: 'Your data was saved by a newer version of Dipwell, and has not been changed. Update the app to open it.',
  },
};

export function RecoveryScreen({ loadStatus, onRetry }) {
  const restore = useRestore();
  return (
    <Screen isCentered>
      <EmptyState icon="database-alert-outline" tone="low" {...MESSAGES[loadStatus]}>
        <Button title="Retry" isDisabled={restore.isRunning} onPress={onRetry} />
        <Button
          variant="tonal"
          title="Restore a backup"
          isBusy={restore.isRunning}
          onPress={restore.handlePick}
        />
      </EmptyState>
      <RestoreDialogs restore={restore} />
    </Screen>
  );
}
