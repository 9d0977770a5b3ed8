import { useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { useSelector } from 'react-redux';

import { PoolContext } from '../context/PoolContext';
import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import { selectCurrentPool, selectPool } from '../store/selectors/recordSelectors';

/**
 * Provides a screen with the pool of `poolId`, or with the current pool without it. A form
 * therefore saves to the pool that it was opened for, even if a notification selects another.
 */
export function PoolScope({ poolId, children }) {
  const pool = useSelector((state) =>
    poolId ? selectPool(state, poolId) : selectCurrentPool(state),
  );
  const formatter = useFormatter(pool?.units);
  const now = useNow();
  const scope = useMemo(() => ({ pool, formatter, now }), [pool, formatter, now]);
  if (!pool) return null;

  // Sheets render in this host, which keeps them inside the screen's contexts.
  return (
    <PoolContext value={scope}>
      <Portal.Host>{children}</Portal.Host>
    </PoolContext>
  );
}
