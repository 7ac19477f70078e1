import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Hospital from 'lucide-react-native/icons/hospital';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { LogFlagBadges } from '../../components/LogFlagBadges';
import { useAppNavigation } from '../../components/routes';
import type { ActivityCategory } from '../../domain/activitySummary';
import type { ActivityEntry, ActivityTarget } from '../../services/activityEntries';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, type Tone } from '../../ui/tokens';

const CATEGORY_STYLES: Record<ActivityCategory, { icon: LucideIcon; tone: Tone }> = {
  flaggedNote: { icon: Flag, tone: 'danger' },
  medication: { icon: Pill, tone: 'blue' },
  duplicateDose: { icon: CheckCheck, tone: 'warning' },
  skippedDose: { icon: CircleSlash, tone: 'warning' },
  missedDose: { icon: Clock, tone: 'warning' },
  stay: { icon: Hospital, tone: 'blue' },
  note: { icon: NotebookPen, tone: 'accent' },
  appointment: { icon: Stethoscope, tone: 'violet' },
  task: { icon: ListChecks, tone: 'accent' },
  givenDoses: { icon: Check, tone: 'accent' },
};

export function ActivityRow({ entry }: { entry: ActivityEntry }): ReactElement {
  const { navigate } = useAppNavigation();
  const { binderId } = useBinderStore();
  const { category, title, attribution, text, flags = [], target } = entry;

  const openTarget = (openedTarget: ActivityTarget) => {
    switch (openedTarget.kind) {
      case 'medication':
        return navigate('MedicationDetail', { binderId, medicationId: openedTarget.medicationId });
      case 'appointment':
        return navigate('AppointmentDetail', {
          binderId,
          appointmentId: openedTarget.appointmentId,
        });
      case 'doseDay':
        return navigate('DoseDay', { binderId, date: openedTarget.date });
      case 'tasks':
        return navigate('Tasks', { binderId });
    }
  };

  return (
    <Row
      title={title}
      subtitle={attribution}
      accessibilityLabel={[title, attribution, text].filter(Boolean).join(', ')}
      leading={
        <View style={styles.icon}>
          <IconTile {...CATEGORY_STYLES[category]} size={36} />
        </View>
      }
      onPress={target && (() => openTarget(target))}
    >
      {(text !== '' || flags.length > 0) && (
        <VerticalStack gap="sm" style={styles.body}>
          {text !== '' && <Text>{text}</Text>}
          <LogFlagBadges flags={flags} />
        </VerticalStack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start', paddingTop: SPACING.xs },
  body: { paddingTop: SPACING.xs },
});
