import { useCallback } from 'react';

import type { BinderStore } from '../store/BinderStore';
import type { SyncStatus } from '../sync/syncStatus';
import { useSession } from './ServicesContext';
import { useComputed } from './useComputed';

/** The calling component must be an `observer`. */
export function useSyncStatus(binderStore: BinderStore): SyncStatus {
  const { sync } = useSession();
  return useComputed(useCallback(() => sync.getStatus(binderStore), [sync, binderStore]));
}
