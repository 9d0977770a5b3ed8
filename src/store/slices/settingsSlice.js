import { createReducer } from '@reduxjs/toolkit';

import { backupRestored, poolDeleted, recordsChanged } from '../actions';

const INITIAL_SETTINGS = { appearance: 'system', aiInsightsEnabled: false };

export const settingsReducer = createReducer(INITIAL_SETTINGS, (builder) => {
  builder
    .addCase(recordsChanged, (settings, { payload }) => {
      Object.assign(settings, payload.settings);
    })
    .addCase(poolDeleted, (settings, { payload }) => {
      if (settings.currentPoolId === payload) delete settings.currentPoolId;
    })
    .addCase(backupRestored, (settings, { payload }) => payload.settings);
});
