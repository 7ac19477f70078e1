import PencilLine from 'lucide-react-native/icons/pencil-line';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import type { Appointment } from '../../domain/records';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export const VisitNotesSection = observer(function VisitNotesSection({
  appointment,
}: {
  appointment: Appointment;
}) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const canEdit = binderStore.canEdit && appointment.deletedAt === null;
  const hasNotes = appointment.notesAfter !== '';
  const openForm = () =>
    navigation.navigate('VisitNotesForm', {
      binderId: binderStore.binderId,
      appointmentId: appointment.id,
    });

  return (
    <Section
      title="What the doctor said"
      action={
        canEdit &&
        hasNotes && <TextButton label="Edit" accessibilityLabel="Edit notes" onPress={openForm} />
      }
    >
      <Card>
        {hasNotes ? (
          <Text selectable>{appointment.notesAfter}</Text>
        ) : (
          <Text color="textSecondary">Nothing written down yet.</Text>
        )}
        {canEdit && !hasNotes && (
          <Button
            label="Add notes"
            icon={PencilLine}
            variant="secondary"
            isCompact
            onPress={openForm}
          />
        )}
      </Card>
    </Section>
  );
});
