import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { BinderAvatar } from '../../components/BinderAvatar';
import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { EmergencyPacketButton } from '../../components/EmergencyPacketButton';
import { useAppNavigation } from '../../components/routes';
import { joinDetails } from '../../domain/text';
import { calculateAge, type LocalDate } from '../../domain/time';
import type { BinderStore } from '../../store/BinderStore';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { NextDoseSummary } from './NextDoseSummary';

function describeBinder(binderStore: BinderStore, today: LocalDate): string {
  const { binder, profile, access, isArchived } = binderStore;
  const details = binderStore.isOwner
    ? [profile.fullName, profile.birthDate && String(calculateAge(profile.birthDate, today))]
    : [
        `Shared by ${binderStore.getMemberName(binder.ownerMemberId)}`,
        access.role === 'viewer' && 'view only',
      ];
  return joinDetails([isArchived && 'Archived', ...details]);
}

export const BinderCard = observer(function BinderCard() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { isLargeText } = useTheme();
  const { binderId, binder } = binderStore;
  const description = describeBinder(binderStore, useTimeDisplay().today);

  return (
    <Card>
      <Pressable
        label={joinDetails([`Open binder for ${binder.name}`, description])}
        onPress={() => navigation.navigate('BinderTabs', { binderId, screen: 'Today' })}
        style={{ flexDirection: 'row', alignItems: 'center', gap: SPACING.lg }}
      >
        {!isLargeText && <BinderAvatar size={68} />}
        <View style={{ flex: 1 }}>
          <Text variant="heading">{binder.name}</Text>
          {description !== '' && (
            <Text variant="secondary" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {!isLargeText && <Icon icon={ChevronRight} color="controlBorder" />}
      </Pressable>
      <NextDoseSummary />
      <EmergencyPacketButton
        binderId={binderId}
        accessibilityLabel={`Emergency packet for ${binder.name}`}
        variant="danger"
        isCompact
      />
    </Card>
  );
});
