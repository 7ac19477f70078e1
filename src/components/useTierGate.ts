import type { TierLimit } from '../domain/tier';
import type { BinderStore } from '../store/BinderStore';
import { useAppNavigation } from './routes';
import { useSession } from './ServicesContext';
import { useAfterSheetCloses } from './useAfterSheetCloses';

type TierGate =
  { limit: 'binders' } | { limit: Exclude<TierLimit, 'binders'>; binderStore: BinderStore };

/** Returns a function that runs `action` at once, or opens the Paywall and runs it after a purchase. */
export function useTierGate(): (gate: TierGate, action: () => void) => void {
  const navigation = useAppNavigation();
  const runAfterSheetCloses = useAfterSheetCloses();
  const { store } = useSession();

  const isLimitReached = (gate: TierGate) =>
    gate.limit === 'binders'
      ? store.isBinderLimitReached
      : gate.binderStore.isLimitReached(gate.limit);

  return (gate, action) => {
    if (!isLimitReached(gate)) {
      action();
      return;
    }
    // A second tap arrives after the Paywall has taken the focus.
    if (!navigation.isFocused()) return;
    runAfterSheetCloses(() => {
      if (!isLimitReached(gate)) action();
    });
    const binderId = gate.limit === 'binders' ? undefined : gate.binderStore.binderId;
    navigation.navigate('Paywall', { limit: gate.limit, binderId });
  };
}
