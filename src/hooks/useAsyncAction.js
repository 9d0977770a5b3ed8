import { useRef, useState } from 'react';

import { useToast } from '../context/ToastContext';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';

/** Runs one action at a time, and shows `failureMessage` when it rejects. */
export function useAsyncAction(failureMessage) {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  async function runAction(action) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await yieldToEventLoop();
      await action();
    } catch {
      showToast(failureMessage);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
