import { useEffect, useState } from 'react';

import { usePlatform } from '../ui/PlatformContext';

export const TYPICAL_SYNC_DURATION_MS = 4000;

/**
 * Returns true once `condition` has held for longer than a sync usually takes, so that a state
 * which the running sync is about to clear never flashes on screen.
 */
export function useSustainedCondition(condition: boolean): boolean {
  const { clock } = usePlatform();
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const cancelTimer = clock.startTimer(() => setHasElapsed(true), TYPICAL_SYNC_DURATION_MS);
    return () => {
      cancelTimer();
      setHasElapsed(false);
    };
  }, [clock, condition]);
  return condition && hasElapsed;
}
