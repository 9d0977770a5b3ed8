import { backupRestored, poolDeleted, recordsChanged } from '../actions';

// Plain array operations: searching an Immer draft of a large log is about 20 times slower, and
// the storage engine finds changed chunks by comparing record references.

function applyChanges(records, { added = [], updated = [], removed = [] }) {
  if (added.length + updated.length + removed.length === 0) return records;

  const nextRecords = records.concat(added);
  // Changed records are nearly always recent, so the search starts at the end.
  const findIndex = ({ id }) => nextRecords.findLastIndex((record) => record.id === id);
  for (const record of updated) {
    const index = findIndex(record);
    if (index !== -1) nextRecords[index] = record;
  }
  for (const record of removed) {
    const index = findIndex(record);
    if (index !== -1) nextRecords.splice(index, 1);
  }
  return nextRecords;
}

export function createCollectionReducer(name) {
  const poolField = name === 'pools' ? 'id' : 'poolId';

  return function reduceCollection(records = [], { type, payload }) {
    switch (type) {
      case recordsChanged.type:
        return applyChanges(records, {
          added: payload.added?.[name],
          updated: payload.updated?.[name],
          removed: payload.removed?.[name],
        });
      case poolDeleted.type:
        return records.filter((record) => record[poolField] !== payload);
      case backupRestored.type:
        return payload[name];
      default:
        return records;
    }
  };
}
