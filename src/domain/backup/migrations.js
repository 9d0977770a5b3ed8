/** The format version of both the stored state and backup files. */
export const DATA_VERSION = 1;

/** `MIGRATIONS[n]` turns data of version n − 1 into version n. */
const MIGRATIONS = {};

export class NewerVersionError extends Error {
  constructor(version) {
    super(`Data version=${version} is newer than supported version=${DATA_VERSION}`);
    this.name = 'NewerVersionError';
  }
}

export function migrateData(data, version) {
  if (!Number.isInteger(version) || version < 1) throw new Error(`Invalid data version=${version}`);
  if (version > DATA_VERSION) throw new NewerVersionError(version);
  return version === DATA_VERSION ? data : migrateData(MIGRATIONS[version + 1](data), version + 1);
}
