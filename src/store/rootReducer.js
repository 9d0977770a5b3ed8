import { combineReducers } from '@reduxjs/toolkit';

import { COLLECTION_NAMES } from '../schemas';
import { createCollectionReducer } from './slices/createCollectionReducer';
import { sessionReducer } from './slices/sessionSlice';
import { settingsReducer } from './slices/settingsSlice';
import { mapKeysToObject } from '../utils/collections';

export const rootReducer = combineReducers({
  ...mapKeysToObject(COLLECTION_NAMES, createCollectionReducer),
  settings: settingsReducer,
  session: sessionReducer,
});
