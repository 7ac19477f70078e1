import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import type { RouteProps } from '../../components/routes';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import type { DoseEntry } from '../../domain/doseEntry';
import { getChangedFields } from '../../domain/records/editRecord';
import { capitalizeFirst } from '../../domain/text';
import { formatRelativeInstant } from '../../domain/timeFormat';
import { correctDose, undoDose } from '../../store/doseWrites';
import { RowGroup } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { usePlatform } from '../../ui/PlatformContext';
import { Footnote } from '../../ui/Section';
import { DoseEntrySheet } from './DoseEntrySheet';
import { DoseSummaryRow } from './DoseSummaryRow';
import { formatDueTime } from './historyText';
import { MissingMedication } from './MissingMedication';

export const DoseCorrectionSheet = observer(function DoseCorrectionSheet({
  route,
}: RouteProps<'DoseCorrectionForm'>) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { dialogs, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const [event] = useState(() => binderStore.findRecord('doseEvent', route.params.doseEventId));
  const medication = binderStore.findRecordIncludingDeleted('medication', event?.medicationId);
  if (!event || !medication) return <MissingMedication />;

  const saveCorrection = (entry: DoseEntry) => {
    const changedFields = getChangedFields(event, entry);
    if (Object.keys(changedFields).length === 0) return true;
    if (!reportWrite(correctDose(binderStore, event.id, changedFields))) return false;
    toasts.show({ message: `${medication.name} dose updated.` });
    return true;
  };

  const removeEvent = async (close: () => void) => {
    const choice = await dialogs.showActionSheet({
      title: 'Remove this record?',
      message: `This dose will no longer count as ${event.status}.`,
      actions: [{ value: 'remove', label: 'Remove', isDestructive: true }],
      cancelLabel: 'Cancel',
    });
    if (choice && reportWrite(undoDose(binderStore, event.id))) close();
  };

  const recordedText = formatRelativeInstant(event.createdAt, display);
  return (
    <DoseEntrySheet
      title="Edit dose"
      header={
        <RowGroup>
          <DoseSummaryRow
            medication={medication}
            strength={event.strength}
            subtitle={capitalizeFirst(formatDueTime(event, display.today, display))}
            detail={`Recorded ${recordedText} by ${binderStore.getMemberName(event.createdBy)}`}
          />
        </RowGroup>
      }
      quantity={event}
      canSkip={event.doseTime !== null}
      initialEntry={event}
      save={saveCorrection}
      renderFooter={(close) => (
        <>
          <Footnote>The history shows who made a correction.</Footnote>
          <DeleteButton label="Remove this record" onPress={() => void removeEvent(close)} />
        </>
      )}
    />
  );
});
