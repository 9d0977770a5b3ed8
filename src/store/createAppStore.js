import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createPersistence } from './persistence/createPersistence';
import { rootReducer } from './rootReducer';
import { reconcileNotifications } from './thunks/notificationThunks';
import { createSerialQueue } from '../utils/createSerialQueue';

/** Reconciles notifications after the load and after every change to a task or a pool. */
function createNotificationMiddleware() {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: (action, state, previousState) =>
      !action.meta?.isReconciliation &&
      (state.tasks !== previousState.tasks || state.pools !== previousState.pools),
    effect: (action, { dispatch }) => dispatch(reconcileNotifications()),
  });
  return listener.middleware;
}

/** Creates the store and starts loading. `session.loadStatus` reports the outcome. */
export function createAppStore(services) {
  const persistence = createPersistence(services.storage);
  const extraArgument = { ...services, persistence, enqueueNotificationJob: createSerialQueue() };
  const store = configureStore({
    reducer: persistence.wrapReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole log on every action.
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createNotificationMiddleware()),
  });
  persistence.startPersisting(store);
  return store;
}
