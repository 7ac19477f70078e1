import { useState } from 'react';

import { useServices } from '../../components/ServicesContext';
import type { PlanPeriod, PurchaseResult } from '../../platform/purchases';
import type { RestoreResult } from '../../services/EntitlementService';

export type AppStoreResult = PurchaseResult | RestoreResult;

interface AppStoreActions {
  pendingAction: 'purchase' | 'restore' | null;
  lastResult: AppStoreResult | null;
  clearResult: () => void;
  purchasePlan: (period: PlanPeriod) => void;
  restorePurchases: () => void;
}

/** Runs App Store requests and keeps the latest result for `AppStoreResultNotice`. */
export function useAppStoreActions(): AppStoreActions {
  const { entitlement } = useServices();
  const [pendingAction, setPendingAction] = useState<AppStoreActions['pendingAction']>(null);
  const [lastResult, setLastResult] = useState<AppStoreResult | null>(null);

  const runRequest = async (action: 'purchase' | 'restore', request: Promise<AppStoreResult>) => {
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
