import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { Button } from '../common';

const DIP_SECONDS = 15;
const TICK_MS = 1000;

export function DipTimer() {
  const { haptics } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(null);
  const isRunning = remainingSeconds > 0;
  const isFinished = remainingSeconds === 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timerId = setInterval(
      () => setRemainingSeconds((seconds) => Math.max(0, seconds - 1)),
      TICK_MS,
    );
    return () => clearInterval(timerId);
  }, [isRunning]);

  useEffect(() => {
    if (!isFinished) return;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility('Read your strip now');
  }, [haptics, isFinished]);

  if (isRunning) {
    return (
      <Button
        variant="pill"
        icon="stop-circle-outline"
        title={`${remainingSeconds} s left`}
        label="Stop the timer"
        onPress={() => setRemainingSeconds(null)}
      />
    );
  }
  return (
    <Button
      variant="pill"
      icon={isFinished ? 'check' : 'timer-outline'}
      title={isFinished ? 'Read now' : `Start ${DIP_SECONDS} s`}
      onPress={() => setRemainingSeconds(DIP_SECONDS)}
    />
  );
}
