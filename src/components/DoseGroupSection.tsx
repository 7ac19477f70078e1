import { observer } from 'mobx-react-lite';
import { useCallback, type ReactElement } from 'react';

import { isDoseEarly, type DoseGroup } from '../domain/doseStatus';
import { formatDoseTime } from '../domain/doseText';
import { capitalizeFirst } from '../domain/text';
import type { LocalDate } from '../domain/time';
import { canRecordInGroup } from '../store/doseCautions';
import { findDayDose } from '../store/doses';
import { TextButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Section } from '../ui/Section';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { DoseRow } from './DoseRow';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';
import { useDoseRecording } from './useDoseRecording';

interface RecordGroupButtonProps {
  group: DoseGroup;
  title: string;
  isEarlierDay: boolean;
}

const RecordGroupButton = observer(function RecordGroupButton({
  group,
  title,
  isEarlierDay,
}: RecordGroupButtonProps) {
  const binderStore = useBinderStore();
  const { device } = useServices();
  const { confirmAndRecordDoses } = useDoseRecording(isEarlierDay);
  const openDoses = useComputed(
    useCallback(() => {
      const { date, time, medicationIds } = group;
      return medicationIds
        .flatMap(
          (medicationId) =>
            findDayDose(binderStore, { medicationId, date, time }, device.nowMs) ?? [],
        )
        .filter(
          (dose) =>
            canRecordInGroup(binderStore, dose) && !isDoseEarly(dose.scheduledAt, device.nowMs),
        );
    }, [binderStore, device, group]),
  );
  if (!binderStore.canEdit || openDoses.length === 0) return null;
  return (
    <TextButton
      label="Check off all"
      accessibilityLabel={`Check off all, ${title}`}
      onPress={() => confirmAndRecordDoses(openDoses)}
    />
  );
});

interface DoseGroupSectionProps {
  group: DoseGroup;
  /** The date that the list shows. A group carried over from another date names its own. */
  listDate: LocalDate;
}

export function DoseGroupSection({ group, listDate }: DoseGroupSectionProps): ReactElement {
  const display = useTimeDisplay();
  const { date, time, medicationIds } = group;
  const title = capitalizeFirst(formatDoseTime(group, listDate, display));
  const isEarlierDay = listDate < display.today;
  return (
    <Section
      title={title}
      action={
        medicationIds.length > 1 && (
          <RecordGroupButton group={group} title={title} isEarlierDay={isEarlierDay} />
        )
      }
    >
      <RowGroup>
        {medicationIds.map((id) => (
          <DoseRow key={id} medicationId={id} date={date} time={time} isEarlierDay={isEarlierDay} />
        ))}
      </RowGroup>
    </Section>
  );
}
