import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { NewerVersionError } from '../../domain/backup/migrations';
import { backupRestored } from '../actions';

function getLoadStatus(error) {
  if (!error) return 'ready';
  return error instanceof NewerVersionError ? 'newer_version' : 'unreadable';
}

/** State that lasts until the app closes and is never stored. */
const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    loadStatus: 'loading',
    hasWriteError: false,
    notificationPermission: null,
    hasSchedulingError: false,
    pendingInsightKey: null,
  },
  reducers: {
    sessionUpdated(session, { payload }) {
      Object.assign(session, payload);
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(REHYDRATE, (session, { err }) => {
        session.loadStatus = getLoadStatus(err);
      })
      .addCase(backupRestored, (session) => {
        session.loadStatus = 'ready';
      });
  },
});

export const { sessionUpdated } = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
