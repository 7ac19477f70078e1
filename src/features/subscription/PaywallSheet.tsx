import { useIsFocused } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { useAppNavigation, type RouteProps } from '../../components/routes';
import { useServices, useSession } from '../../components/ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { usePlatform } from '../../ui/PlatformContext';
import { Sheet } from '../../ui/Sheet';
import { PAYWALL_HEADINGS } from './paywallText';
import { PlanOffer } from './PlanOffer';

/** Closes by itself once the limit is lifted, whether by a purchase, a restore or an approval. */
export const PaywallSheet = observer(function PaywallSheet({ route }: RouteProps<'Paywall'>) {
  const { limit, binderId } = route.params;
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { haptics, toasts } = usePlatform();
  const { entitlement } = useServices();
  const { store } = useSession();
  const binderStore = binderId === undefined ? null : store.findBinder(binderId);
  const { tier } = binderStore ?? entitlement;

  useEffect(() => {
    if (tier === 'free' || !isFocused) return;
    haptics.play('success');
    toasts.show({ message: 'The Family plan is active.' });
    navigation.goBack();
  }, [tier, isFocused, haptics, navigation, toasts]);

  if (!binderStore || binderStore.isOwner) return <PlanOffer limit={limit} />;

  const ownerName = binderStore.getMemberName(binderStore.binder.ownerMemberId);
  return (
    <Sheet title="Free plan" closeLabel="Close">
      <EmptyState
        icon={Users}
        title={`This binder follows ${ownerName}’s plan`}
        message={`${PAYWALL_HEADINGS[limit ?? 'general'].reason} ${ownerName} can switch to the Family plan in this app’s Settings, and it covers everyone in the circle.`}
      />
    </Sheet>
  );
});
