import { AppDialog } from '../../components/common';
import { describeBackup } from '../../domain/backup/describeBackup';
import { useDefaultUnits } from '../../hooks/useDefaultUnits';
import { useFormatter } from '../../hooks/useFormatter';

/** `restore` comes from useRestore. */
export function RestoreDialogs({ restore: { outcome, handleConfirm, handleDismiss }, isAppEmpty }) {
  const formatter = useFormatter(useDefaultUnits());
  if (!outcome) return null;
  if (outcome.problem) {
    return (
      <AppDialog
        title="Cannot restore this file"
        text={`${outcome.problem} Nothing was changed.`}
        dismissTitle="OK"
        onDismiss={handleDismiss}
      />
    );
  }

  const preview = describeBackup(outcome.backup, formatter);
  return (
    <AppDialog
      title="Restore this backup?"
      text={isAppEmpty ? preview : `${preview} It replaces everything in Dipwell on this phone.`}
      confirmation={
        isAppEmpty
          ? { title: 'Restore', variant: 'primary', onPress: handleConfirm }
          : { title: 'Replace my data', onPress: handleConfirm }
      }
      onDismiss={handleDismiss}
    />
  );
}
