import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/text';
import type { SubscriptionPlan } from '../../platform/purchases';
import { useCardStyle } from '../../ui/Card';
import { CheckMark } from '../../ui/CheckControl';
import { Pressable } from '../../ui/Pressable';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { formatPlanPrice, PERIOD_LABELS } from './paywallText';

interface PlanOptionProps {
  plan: SubscriptionPlan;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { name, unit } = PERIOD_LABELS[plan.period];
  const price = formatPlanPrice(plan);
  const detail =
    plan.trialDayCount === null
      ? `Billed each ${unit}`
      : `${formatCount(plan.trialDayCount, 'day')} free`;
  return (
    <Pressable
      label={`${name}, ${price}, ${detail}`}
      role="radio"
      isChecked={isSelected}
      onPress={onSelect}
      style={[
        useCardStyle(),
        styles.option,
        { borderColor: isSelected ? colors.accent : colors.surface },
      ]}
    >
      <HorizontalStack gap="md" overflow="stack">
        <CheckMark shape="radio" isChecked={isSelected} />
        <View style={!isLargeText && styles.name}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="secondary" color="textSecondary">
            {detail}
          </Text>
        </View>
        <Text variant="button">{price}</Text>
      </HorizontalStack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 2, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  name: { flex: 1 },
});
