// The fixtures were written by the release of their format version and must never be edited.

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { parseBackup } from '../../../src/domain/backup/backupFile';
import backupV1 from '../../fixtures/backup-v1.json';
import storageV1 from '../../fixtures/storage-v1.json';
import { launchStore } from '../../utils/store';

test('a stored state of version 1 opens whole', async () => {
  const storage = createMemoryStorage(Object.entries(storageV1));

  const { getState } = await launchStore(createFakeServices({ storage }));

  expect(getState()).toMatchObject(backupV1.data);
});

test('a backup of version 1 opens whole', () => {
  expect(parseBackup(JSON.stringify(backupV1)).backup.data).toMatchObject(backupV1.data);
});
