import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { retryWrite } from '../store/thunks/settingsThunks';

const RETRY_INTERVAL_MS = 5000;

export function useWriteRetry(hasWriteError) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!hasWriteError) return undefined;
    const timerId = setInterval(() => dispatch(retryWrite()), RETRY_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [dispatch, hasWriteError]);
}
