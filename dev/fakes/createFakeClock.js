import { createEmitter } from './createEmitter';
import { MS_PER_HOUR, shiftTimestamp } from '../../src/utils/dates';

/** Stands still until it is moved. */
export function createFakeClock(initialNow) {
  const { emit, subscribe } = createEmitter();
  let now = initialNow;
  return {
    subscribe,
    getNow: () => now,
    advanceHours(hours) {
      now = shiftTimestamp(now, hours * MS_PER_HOUR);
      emit();
    },
  };
}
