import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../components/ServicesContext';
import { useComputed } from '../../components/useComputed';
import { usePlatform } from '../../ui/PlatformContext';

/** When the screen last gained focus or returned to the foreground. Call inside an `observer`. */
export function useViewStartTime(): number {
  const { clock } = usePlatform();
  const { device } = useServices();
  const isForeground = useComputed(useCallback(() => device.state.isForeground, [device]));
  const [viewStartedAt, setViewStartedAt] = useState(() => clock.getNow());
  useFocusEffect(
    useCallback(() => {
      if (isForeground) setViewStartedAt(clock.getNow());
    }, [clock, isForeground]),
  );
  return viewStartedAt;
}
