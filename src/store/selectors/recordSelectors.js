import { createSelector } from '@reduxjs/toolkit';

import { findById, sortByKey } from '../../utils/collections';

export const selectSession = (state) => state.session;
export const selectSettings = (state) => state.settings;
export const selectPools = (state) => state.pools;
export const selectPool = (state, poolId) => findById(state.pools, poolId);

export function selectCurrentPool(state) {
  return selectPool(state, state.settings.currentPoolId) ?? state.pools[0];
}

export function selectRecord(state, collectionName, id) {
  return id && findById(state[collectionName], id);
}

/** Returns a selector of one pool's records; with `timeField`, newest first. */
function createPoolRecordsSelector(collectionName, timeField) {
  return createSelector(
    [(state) => state[collectionName], (state, poolId) => poolId],
    (records, poolId) => {
      const poolRecords = records.filter((record) => record.poolId === poolId);
      return timeField ? sortByKey(poolRecords, timeField).reverse() : poolRecords;
    },
  );
}

export const selectPoolTests = createPoolRecordsSelector('tests', 'takenAt');
export const selectPoolTreatments = createPoolRecordsSelector('treatments', 'at');
export const selectPoolRecommendations = createPoolRecordsSelector('recommendations');
export const selectPoolChemicals = createPoolRecordsSelector('chemicals');
export const selectPoolTasks = createPoolRecordsSelector('tasks');

/** Returns the record that was added last for the pool, or undefined. */
export function selectLastPoolRecord(state, collectionName, poolId) {
  return state[collectionName].findLast((record) => record.poolId === poolId);
}
