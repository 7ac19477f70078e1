import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useComputed } from '../../components/useComputed';
import { formatAlreadyGiven } from '../../domain/doseText';
import { formatMedicationName } from '../../domain/medicationName';
import { formatInstantTime, formatRelativeDate } from '../../domain/timeFormat';
import { dismissDuplicateDose, listDuplicateDoses } from '../../store/doseDuplicates';
import { Notice } from '../../ui/Notice';

export const DuplicateDoseNotices = observer(function DuplicateDoseNotices() {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const duplicates = useComputed(
    useCallback(() => listDuplicateDoses(binderStore, display.today), [binderStore, display]),
  );

  return duplicates.map(({ medication, outcome, ownEvent }) => {
    const name = formatMedicationName(medication.name, outcome.strength);
    const dateText =
      outcome.doseDate === display.today
        ? ''
        : `, due ${formatRelativeDate(outcome.doseDate, display)}`;
    const ownTime = formatInstantTime(ownEvent.givenAt, display);
    return (
      <Notice
        key={ownEvent.id}
        title={formatAlreadyGiven(outcome, binderStore.getMemberName(outcome.givenBy), display)}
        message={`${name}${dateText}. Your check-off at ${ownTime} is kept in its history.`}
        onDismiss={() => dismissDuplicateDose(binderStore, ownEvent.id)}
      />
    );
  });
});
