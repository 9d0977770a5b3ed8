import { findSchemaViolation } from '../../schemas';
import { mapKeysToObject, omitNullish } from '../../utils/collections';
import { recordsChanged } from '../actions';

function prepareRecord(collectionName, fields) {
  const record = omitNullish(fields);
  const violation = findSchemaViolation(collectionName, record);
  if (violation)
    throw new Error(`Invalid record in collectionName=${collectionName}: ${violation}`);
  return record;
}

function prepareRecords(recordsByCollection = {}) {
  return mapKeysToObject(Object.keys(recordsByCollection), (name) =>
    recordsByCollection[name].map((fields) => prepareRecord(name, fields)),
  );
}

/** Returns the action for `changes`. It throws rather than store what a restore would refuse. */
export function commitChanges({ added, updated, removed, settings }) {
  return recordsChanged({
    added: prepareRecords(added),
    updated: prepareRecords(updated),
    removed,
    settings,
  });
}

/** Returns the action that adds `record`, or updates it when `isNew` is false. */
export function commitRecord(collectionName, record, isNew) {
  return commitChanges({ [isNew ? 'added' : 'updated']: { [collectionName]: [record] } });
}
