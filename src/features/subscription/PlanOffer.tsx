import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../components/routes';
import type { TierLimit } from '../../domain/tier';
import type { PlanPeriod, SubscriptionPlan } from '../../platform/purchases';
import { BenefitList } from '../../ui/BenefitList';
import { Button, IconButton, TextButton } from '../../ui/Button';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { AppStoreResultNotice } from './AppStoreResultNotice';
import { LegalLinks } from './LegalLinks';
import { FAMILY_PLAN_BENEFITS, formatPlanTerms, PAYWALL_HEADINGS } from './paywallText';
import { PlanOption } from './PlanOption';
import { useAppStoreActions } from './useAppStoreActions';
import { usePlans } from './usePlans';

function getPurchaseLabel({ trialDayCount }: SubscriptionPlan): string {
  return trialDayCount === null ? 'Subscribe' : `Start ${trialDayCount}-day free trial`;
}

export function PlanOffer({ limit }: { limit: TierLimit | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { plans, reloadPlans } = usePlans();
  const { pendingAction, lastResult, purchasePlan, restorePurchases } = useAppStoreActions();
  const [period, setPeriod] = useState<PlanPeriod>('annual');
  const selectedPlan = plans?.find((plan) => plan.period === period) ?? plans?.[0];
  const isUnreachable = plans?.length === 0;
  const { title, reason } = PAYWALL_HEADINGS[limit ?? 'general'];

  const benefitList = <BenefitList benefits={FAMILY_PLAN_BENEFITS} />;
  const purchaseControls = (
    <VerticalStack gap="sm">
      {isUnreachable && <AppStoreResultNotice result="unreachable" />}
      {isUnreachable && <Button label="Try again" onPress={reloadPlans} />}
      {selectedPlan && (
        <Button
          label={getPurchaseLabel(selectedPlan)}
          isBusy={pendingAction === 'purchase'}
          isDisabled={pendingAction !== null}
          onPress={() => purchasePlan(selectedPlan.period)}
        />
      )}
      <View>
        {selectedPlan && (
          <Text variant="caption" color="textSecondary" isCentered>
            {formatPlanTerms(selectedPlan)}
          </Text>
        )}
        <LegalLinks />
      </View>
    </VerticalStack>
  );

  return (
    <Screen
      // Remounting scrolls to the result, which large text would leave off screen.
      key={isLargeText ? lastResult : null}
      barLeft={
        <IconButton
          label="Close"
          icon={X}
          color="textSecondary"
          onPress={() => navigation.goBack()}
        />
      }
      barRight={
        <TextButton
          label={pendingAction === 'restore' ? 'Restoring…' : 'Restore'}
          accessibilityLabel="Restore purchases"
          isInBar
          isDisabled={pendingAction !== null}
          onPress={restorePurchases}
        />
      }
      footer={!isLargeText && purchaseControls}
    >
      <VerticalStack gap="sm" style={!isLargeText && styles.heading}>
        <Text variant="title" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {reason}
        </Text>
      </VerticalStack>
      {lastResult ? <AppStoreResultNotice result={lastResult} /> : benefitList}
      {plans === null && <LoadingState message="Getting prices from the App Store…" />}
      <VerticalStack role="radiogroup" aria-label="Family plan" gap="sm" style={styles.plans}>
        {plans?.map((plan) => (
          <PlanOption
            key={plan.period}
            plan={plan}
            isSelected={plan === selectedPlan}
            onSelect={() => setPeriod(plan.period)}
          />
        ))}
      </VerticalStack>
      {isLargeText && purchaseControls}
      {/* After a result, the benefits move down so that the plans stay on screen. */}
      {lastResult && benefitList}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xl },
  plans: { paddingTop: SPACING.xs },
});
