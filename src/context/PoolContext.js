import { createContext, useContext } from 'react';

export const PoolContext = createContext(null);

/** Returns the screen's `pool`, a `formatter` in its units, and `now` to the minute. */
export function usePool() {
  return useContext(PoolContext);
}
