import type { TierLimit } from '../domain/tier';
import type { BinderStore } from '../store/BinderStore';
import { useAppNavigation } from './routes';
import { useSession } from './ServicesContext';

export type TierGate =
  { limit: 'binders' } | { limit: Exclude<TierLimit, 'binders'>; binderStore: BinderStore };

/** Returns a function that runs `action` at once, or opens the Paywall and runs it after a purchase. */
export function useTierGate(): (gate: TierGate, action: () => void) => void {
  const navigation = useAppNavigation();
  const { store } = useSession();
  return (gate, action) => {
    const isReached =
      gate.limit === 'binders'
        ? store.isBinderLimitReached
        : gate.binderStore.isLimitReached(gate.limit);
    if (isReached) navigation.navigate('Subscription');
    else action();
  };
}
