import { useState } from 'react';

import { useServices } from '../../components/ServicesContext';
import type { PlanPeriod, PurchaseResult } from '../../platform/purchases';
import type { RestoreResult } from '../../services/EntitlementService';

export type StoreResult = PurchaseResult | RestoreResult;

interface StoreActions {
  pendingAction: 'purchase' | 'restore' | null;
  lastResult: StoreResult | null;
  clearResult: () => void;
  purchasePlan: (period: PlanPeriod) => void;
  restorePurchases: () => void;
}

/** Runs App Store requests and keeps the latest result for `StoreResultNotice`. */
export function useStoreActions(): StoreActions {
  const { entitlement } = useServices();
  const [pendingAction, setPendingAction] = useState<StoreActions['pendingAction']>(null);
  const [lastResult, setLastResult] = useState<StoreResult | null>(null);

  const runRequest = async (action: 'purchase' | 'restore', request: Promise<StoreResult>) => {
    setPendingAction(action);
    setLastResult(null);
    setLastResult(await request);
    setPendingAction(null);
  };

  return {
    pendingAction,
    lastResult,
    clearResult: () => setLastResult(null),
    purchasePlan: (period) => void runRequest('purchase', entitlement.purchasePlan(period)),
    restorePurchases: () => void runRequest('restore', entitlement.restorePurchases()),
  };
}
