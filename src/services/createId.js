import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';

/** @returns {string} a record id that is unique across phones. */
export function createId() {
  return createUuid();
}
