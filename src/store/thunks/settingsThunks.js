import { commitChanges } from './commitChanges';

export const updateSettings = (settings) => commitChanges({ settings });

export const retryWrite =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.writeCurrentState();
