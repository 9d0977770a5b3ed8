import { useEffect, useState } from 'react';

const COOLDOWN_MS = 450;

/**
 * For actions that move another control under the finger. While `isCoolingDown`, the screen
 * ignores touches, so the second half of a double tap does not complete the next item.
 */
export function useTapCooldown({ startsOnMount = false } = {}) {
  const [isCoolingDown, setIsCoolingDown] = useState(startsOnMount);

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timerId = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
    return () => clearTimeout(timerId);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
