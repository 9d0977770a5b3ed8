import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { usePool } from '../context/PoolContext';
import { refreshStaleWeather } from '../store/thunks/pumpThunks';
import { toDateKey } from '../utils/dates';

/** Refreshes a stale forecast when the screen opens, the pool moves or the day changes. */
export function useWeatherRefresh() {
  const dispatch = useDispatch();
  const { pool, now } = usePool();
  const dateKey = toDateKey(now);

  useEffect(() => {
    dispatch(refreshStaleWeather(pool.id));
  }, [dispatch, pool.id, pool.lat, pool.lon, dateKey]);
}
