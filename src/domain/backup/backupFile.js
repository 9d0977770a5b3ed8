import { findDataProblem } from './findDataProblem';
import { DATA_VERSION, migrateData } from './migrations';
import { COLLECTION_NAMES } from '../../schemas';
import { mapKeysToObject } from '../../utils/collections';

const BACKUP_FORMAT = 'dipwell-backup';
const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1000 * 1000;

export const BACKUP_PROBLEMS = {
  oversized: `This file is over ${MAX_BACKUP_MEGABYTES} MB, which is too large for a Dipwell backup.`,
  unreadable: 'This file could not be read. Save a copy to your phone and choose that.',
  empty: 'This file is empty.',
  foreign: 'This file is not a Dipwell backup. Choose the .json file that Dipwell saved, in UTF-8.',
  truncated: 'This backup is cut short or damaged. Copy it to your phone again.',
  newer: 'This backup was made by a newer version of Dipwell. Update the app, then try again.',
};

function extractData(state) {
  return mapKeysToObject([...COLLECTION_NAMES, 'settings'], (name) => state[name]);
}

export function serializeBackup(state, now) {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: DATA_VERSION,
    createdAt: now,
    data: extractData(state),
  });
}

/** @returns {{ backup: { createdAt, data } } | { problem: string }} */
export function parseBackup(fileText) {
  // trim() also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { problem: BACKUP_PROBLEMS.empty };

  let file;
  try {
    file = JSON.parse(text);
  } catch {
    return {
      problem: text.includes(BACKUP_FORMAT) ? BACKUP_PROBLEMS.truncated : BACKUP_PROBLEMS.foreign,
    };
  }
  if (file?.format !== BACKUP_FORMAT) return { problem: BACKUP_PROBLEMS.foreign };
  if (file.version > DATA_VERSION) return { problem: BACKUP_PROBLEMS.newer };

  const createdAt = typeof file.createdAt === 'string' && new Date(file.createdAt).toJSON();
  if (!createdAt || !Number.isInteger(file.version) || file.version < 1) {
    return { problem: 'This backup is damaged: its date or version is missing.' };
  }
  const data = migrateData(file.data, file.version);
  const problem = findDataProblem(data);
  if (problem) return { problem: `This backup is damaged: ${problem}.` };
  return { backup: { createdAt, data: extractData(data) } };
}
