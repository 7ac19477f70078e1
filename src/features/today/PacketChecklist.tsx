import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation, type AppNavigation, type BinderParams } from '../../components/routes';
import { listMissingPacketParts, PACKET_PARTS, type PacketPart } from '../../print/packetGaps';
import type { LocalKey } from '../../store/LocalValues';
import { SYNC_PROGRESS_KEY } from '../../store/syncProgress';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const TITLE = 'Fill in the emergency page';
const IS_DISMISSED_KEY: LocalKey<boolean> = {
  name: 'isPacketChecklistDismissed',
  defaultValue: false,
};

interface PartLink {
  label: string;
  openScreen: (navigation: AppNavigation, params: BinderParams) => void;
}

const PART_LINKS: Record<PacketPart, PartLink> = {
  birthDate: {
    label: 'Birth date',
    openScreen: (navigation, params) => navigation.navigate('ProfileIdentity', params),
  },
  medications: {
    label: 'Medications',
    openScreen: (navigation, params) => navigation.navigate('MedicationForm', params),
  },
  // The profile also offers "no known allergies", which the allergy form does not.
  allergies: {
    label: 'Allergies',
    openScreen: (navigation, params) => navigation.navigate('Profile', params),
  },
  codeStatus: {
    label: 'Code status',
    openScreen: (navigation, params) => navigation.navigate('ProfileCodeStatus', params),
  },
  conditions: {
    label: 'Conditions',
    openScreen: (navigation, params) =>
      navigation.navigate('ProfileItem', { ...params, itemType: 'condition' }),
  },
  insurance: {
    label: 'Insurance',
    openScreen: (navigation, params) =>
      navigation.navigate('ProfileItem', { ...params, itemType: 'insurance' }),
  },
  emergencyContacts: {
    label: 'Emergency contacts',
    openScreen: (navigation, params) => navigation.navigate('EmergencyContacts', params),
  },
  documents: {
    label: 'Documents',
    openScreen: (navigation, params) => navigation.navigate('Documents', params),
  },
};

/** Links to each part that the emergency page still lacks. */
export const PacketChecklist = observer(function PacketChecklist() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { isLargeText } = useTheme();
  const { binderId, canEdit, localValues } = binderStore;
  if (!canEdit || localValues.get(IS_DISMISSED_KEY)) return null;
  if (localValues.get(SYNC_PROGRESS_KEY).isFirstDownloadPending) return null;
  const missingParts = listMissingPacketParts(binderStore);
  if (missingParts.length === 0) return null;

  const doneCount = PACKET_PARTS.length - missingParts.length;
  const progressText = `${doneCount} of ${PACKET_PARTS.length} done`;
  return (
    <Card>
      <HorizontalStack style={[styles.header, isLargeText && styles.stackedHeader]}>
        <Text variant="section">{TITLE}</Text>
        <IconButton
          label={`Dismiss: ${TITLE}`}
          icon={X}
          color="textSecondary"
          onPress={() => localValues.set(IS_DISMISSED_KEY, true)}
        />
      </HorizontalStack>
      <ProgressBar label={progressText} fraction={doneCount / PACKET_PARTS.length} />
      <Text variant="secondary" color="textSecondary">
        {progressText}
      </Text>
      <HorizontalStack overflow={isLargeText ? 'stack' : 'wrap'}>
        {missingParts.map((part) => (
          <Button
            key={part}
            label={PART_LINKS[part].label}
            accessibilityLabel={`${PART_LINKS[part].label}: add to the emergency page`}
            icon={Plus}
            variant="secondary"
            isCompact
            style={styles.link}
            onPress={() => PART_LINKS[part].openScreen(navigation, { binderId })}
          />
        ))}
      </HorizontalStack>
    </Card>
  );
});

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
  link: { flexGrow: 1, minWidth: '48%' },
  stackedHeader: { alignItems: 'flex-start', marginBottom: 0 },
});
