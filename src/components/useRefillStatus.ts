import { useCallback } from 'react';

import type { Medication } from '../domain/records';
import type { RefillStatus } from '../domain/refillForecast';
import { getSupplyStatus } from '../store/medicationSupply';
import { useBinderStore } from './BinderContext';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';

/** Call inside an `observer` component. */
export function useRefillStatus(medication: Medication): RefillStatus | null {
  const binderStore = useBinderStore();
  const { device } = useServices();
  return useComputed(
    useCallback(
      () => getSupplyStatus(binderStore, medication, device.nowMs),
      [binderStore, medication, device],
    ),
  );
}
