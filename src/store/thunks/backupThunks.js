import { requestNotificationPermission } from './notificationThunks';
import { updateSettings } from './settingsThunks';
import {
  BACKUP_PROBLEMS,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
} from '../../domain/backup/backupFile';
import { buildFileName } from '../../domain/report/buildFileName';
import { backupRestored } from '../actions';

export function shareBackup() {
  return async (dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    await files.shareFile({
      fileName: buildFileName({ subject: 'backup', extension: 'json', now }),
      mimeType: 'application/json',
      text: serializeBackup(getState(), now),
    });
    dispatch(updateSettings({ lastBackupAt: now }));
  };
}

/** Resolves to `{ backup }`, `{ problem }`, or null when the owner cancels. Changes nothing. */
export function pickBackup() {
  return async (dispatch, getState, { files }) => {
    try {
      const file = await files.pickFile();
      if (!file) return null;
      if (file.sizeBytes > MAX_BACKUP_BYTES) return { problem: BACKUP_PROBLEMS.oversized };
      return parseBackup(await file.readText());
    } catch {
      return { problem: BACKUP_PROBLEMS.unreadable };
    }
  };
}

/** Stores the backup before showing it. When the write fails, it rejects and nothing changes. */
export function restoreBackup({ createdAt, data }) {
  return async (dispatch, getState, { persistence }) => {
    const restoredData = { ...data, settings: { ...data.settings, lastBackupAt: createdAt } };
    try {
      await persistence.replaceStoredData(restoredData);
    } catch (error) {
      // The commit may have been applied although it reported an error.
      await persistence.writeCurrentState();
      throw error;
    }
    dispatch(backupRestored(restoredData));
    // On a new phone, the restored reminders are the first ones.
    if (data.tasks.some(({ enabled }) => enabled)) dispatch(requestNotificationPermission());
  };
}
