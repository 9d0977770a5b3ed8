import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePool } from '../context/PoolContext';

/** Returns `openScreen(routeName, params)`, which ties the new screen to this screen's pool. */
export function useOpenScreen() {
  const navigation = useNavigation();
  const poolId = usePool().pool.id;
  return useCallback(
    (routeName, params) => navigation.navigate(routeName, { poolId, ...params }),
    [navigation, poolId],
  );
}
