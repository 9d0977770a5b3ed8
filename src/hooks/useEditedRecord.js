import { useState } from 'react';
import { useStore } from 'react-redux';

import { selectRecord } from '../store/selectors/recordSelectors';

/** Returns the record as it was when its form opened, or undefined for a new one. */
export function useEditedRecord(collectionName, id) {
  const store = useStore();
  const [record] = useState(() => selectRecord(store.getState(), collectionName, id));
  return record;
}
