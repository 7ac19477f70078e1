import { observer } from 'mobx-react-lite';

import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { getLocalDate } from '../../domain/time';
import { formatDatePattern } from '../../domain/timeFormat';
import type { ActiveSubscription } from '../../platform/purchases';
import { BenefitList } from '../../ui/BenefitList';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Illustration } from '../../ui/Illustration';
import { Screen } from '../../ui/Screen';
import { Footnote, Section } from '../../ui/Section';
import { VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AppStoreResultNotice } from './AppStoreResultNotice';
import { LegalLinks } from './LegalLinks';
import { FAMILY_PLAN_BENEFITS, FREE_PLAN_SUMMARY, PERIOD_LABELS } from './paywallText';
import { useAppStoreActions } from './useAppStoreActions';

function describeSubscription(subscription: ActiveSubscription, timeZone: string): string {
  const { period, willRenew, expiresAt } = subscription;
  const date = formatDatePattern(getLocalDate(expiresAt, timeZone), 'MMMM d, yyyy');
  return `${PERIOD_LABELS[period].name}, ${willRenew ? 'renews' : 'ends'} ${date}`;
}

export const SubscriptionScreen = observer(function SubscriptionScreen() {
  const navigation = useAppNavigation();
  const { device, entitlement, platform } = useServices();
  const { pendingAction, lastResult, clearResult, restorePurchases } = useAppStoreActions();
  const { subscription } = entitlement;

  const openPaywall = () => {
    clearResult();
    navigation.navigate('Paywall', {});
  };

  const manageSubscription = () =>
    void platform.purchases.showManageSubscriptions().then(
      () => entitlement.refresh(),
      () =>
        platform.toasts.show({
          message: 'Can’t reach the App Store. Check your connection and try again.',
          isError: true,
        }),
    );

  return (
    <Screen title="Subscription">
      <Card>
        <Illustration size={96} tone={subscription ? 'accent' : 'neutral'} />
        <VerticalStack gap="xs">
          <Text variant="heading" role="heading" isCentered>
            {subscription ? 'Family plan' : 'Free plan'}
          </Text>
          <Text variant="secondary" color="textSecondary" isCentered>
            {subscription
              ? describeSubscription(subscription, device.state.timeZone)
              : FREE_PLAN_SUMMARY}
          </Text>
        </VerticalStack>
        {subscription ? (
          <Button label="Manage subscription" variant="secondary" onPress={manageSubscription} />
        ) : (
          <Button label="See the Family plan" onPress={openPaywall} />
        )}
        <TextButton
          label={pendingAction ? 'Restoring…' : 'Restore purchases'}
          isCentered
          isDisabled={pendingAction !== null}
          onPress={restorePurchases}
        />
        {lastResult && <AppStoreResultNotice result={lastResult} />}
      </Card>
      <Section title={subscription ? 'Included' : 'With the Family plan'}>
        <BenefitList benefits={FAMILY_PLAN_BENEFITS} />
      </Section>
      <Footnote>
        Your plan covers the binders you own. A binder shared with you follows its owner’s plan. If
        a plan ends, everything you saved stays, and the emergency packet is always free.
      </Footnote>
      <LegalLinks />
    </Screen>
  );
});
