import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from './useAsyncAction';
import { useToast } from '../context/ToastContext';
import { pickBackup, restoreBackup } from '../store/thunks/backupThunks';

/** Drives pick, preview and restore. `outcome` is the result of pickBackup, for RestoreDialogs. */
export function useRestore(onRestored) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [outcome, setOutcome] = useState(null);
  const { isRunning, runAction } = useAsyncAction(
    'The backup could not be saved to this phone, so nothing changed. Free up some space and try again.',
  );

  function handleConfirm() {
    setOutcome(null);
    runAction(async () => {
      await dispatch(restoreBackup(outcome.backup));
      showToast('Backup restored.');
      onRestored?.(outcome.backup);
    });
  }

  return {
    outcome,
    isRunning,
    handleConfirm,
    handlePick: () => runAction(async () => setOutcome(await dispatch(pickBackup()))),
    handleDismiss: () => setOutcome(null),
  };
}
