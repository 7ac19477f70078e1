import { useCallback } from 'react';

import type { Medication } from '../domain/records';
import type { RefillStatus } from '../domain/refillForecast';
import { getRefillStatus } from '../store/inventory';
import { useBinderStore } from './BinderContext';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';

/** Call inside an `observer` component. */
export function useRefillStatus(medication: Medication): RefillStatus | null {
  const binderStore = useBinderStore();
  const { device } = useServices();
  return useComputed(
    useCallback(
      () => getRefillStatus(binderStore, medication, device.nowMs),
      [binderStore, medication, device],
    ),
  );
}
