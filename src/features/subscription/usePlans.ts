import { useEffect, useState } from 'react';

import { useServices } from '../../components/ServicesContext';
import type { SubscriptionPlan } from '../../platform/purchases';

interface Plans {
  /** Null while loading, and empty when the App Store is unreachable. */
  plans: SubscriptionPlan[] | null;
  reloadPlans: () => void;
}

export function usePlans(): Plans {
  const { entitlement } = useServices();
  const [plans, setPlans] = useState<Plans['plans']>(null);
  const isLoading = plans === null;
  useEffect(() => {
    if (isLoading) void entitlement.listPlans().then(setPlans);
  }, [entitlement, isLoading]);
  return { plans, reloadPlans: () => setPlans(null) };
}
