import { persistReducer, persistStore } from 'redux-persist';

import { createChunkedStorage } from './createChunkedStorage';
import { DATA_VERSION, migrateData } from '../../domain/backup/migrations';
import { sessionUpdated } from '../slices/sessionSlice';

const VERSION_FIELDS = { _persist: { version: DATA_VERSION, rehydrated: true } };

/**
 * Connects redux-persist to the chunked storage. Its defaults answer a slow or failed read with
 * an empty store that then overwrites the stored one; here nothing is written until a load succeeds.
 */
export function createPersistence(storage) {
  const chunkedStorage = createChunkedStorage(storage);
  let store;
  let isWritable = false;

  async function readState() {
    const state = await chunkedStorage.readState();
    if (state) return migrateData(state, state._persist?.version);
    // With a root from the first launch on, chunks without a root always mean damage.
    await chunkedStorage.writeState(VERSION_FIELDS);
    return null;
  }

  /** redux-persist hides write errors, so they are reported here. */
  async function writeState({ session, ...state }) {
    if (!isWritable) return;

    const hasWriteError = await chunkedStorage.writeState(state).then(
      () => false,
      () => true,
    );
    if (hasWriteError !== store.getState().session.hasWriteError) {
      store.dispatch(sessionUpdated({ hasWriteError }));
    }
  }

  const config = {
    key: 'root',
    version: DATA_VERSION,
    storage: { getItem: readState, setItem: (key, state) => writeState(state) },
    blacklist: ['session'],
    timeout: 0,
    serialize: false,
    deserialize: false,
  };

  function startPersisting(appStore) {
    store = appStore;
    const persistor = persistStore(store);

    let flushedState;
    store.subscribe(() => {
      isWritable = store.getState().session.loadStatus === 'ready';
      // redux-persist writes on a timer, and Android suspends timers in the background.
      Promise.resolve().then(() => {
        if (store.getState() === flushedState) return;
        persistor.flush();
        // A flush is an action too, and must not cause another.
        flushedState = store.getState();
      });
    });
  }

  return {
    wrapReducer: (reducer) => persistReducer(config, reducer),
    startPersisting,
    writeCurrentState: () => writeState(store.getState()),
    /** Replaces everything in storage, also after a failed load. Rejects when the write fails. */
    replaceStoredData: (data) => chunkedStorage.writeState({ ...data, ...VERSION_FIELDS }),
  };
}
