import { observer } from 'mobx-react-lite';
import { createContext, useCallback, type PropsWithChildren } from 'react';

import type { TimeDisplay } from '../domain/timeFormat';
import { getTimeDisplay } from '../services/timeDisplay';
import type { BinderStore } from '../store/BinderStore';
import { useRequiredContext } from '../ui/useRequiredContext';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';

const BinderContext = createContext<BinderStore | null>(null);
const TimeDisplayContext = createContext<TimeDisplay | null>(null);

/** The navigator wraps every screen that has a `binderId` parameter in this provider. */
export const BinderProvider = observer(function BinderProvider({
  binderStore,
  children,
}: PropsWithChildren<{ binderStore: BinderStore }>) {
  const { device } = useServices();
  const timeDisplay = useComputed(
    useCallback(() => getTimeDisplay(binderStore, device), [binderStore, device]),
  );
  return (
    <BinderContext value={binderStore}>
      <TimeDisplayContext value={timeDisplay}>{children}</TimeDisplayContext>
    </BinderContext>
  );
});

/** A component that reads from the result must be an `observer`. */
export function useBinderStore(): BinderStore {
  return useRequiredContext(BinderContext, 'BinderContext');
}

export function useTimeDisplay(): TimeDisplay {
  return useRequiredContext(TimeDisplayContext, 'TimeDisplayContext');
}
