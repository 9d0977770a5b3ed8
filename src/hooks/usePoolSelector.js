import { useSelector } from 'react-redux';

import { usePool } from '../context/PoolContext';

/** Runs `selector(state, poolId, now)` for the screen's pool. */
export function usePoolSelector(selector) {
  const { pool, now } = usePool();
  return useSelector((state) => selector(state, pool.id, now));
}
