import { startOfMinute } from 'date-fns/startOfMinute';
import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns the current minute as an ISO timestamp, and renders again when it changes. */
export function useNow() {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => startOfMinute(clock.getNow()).toISOString());
}
