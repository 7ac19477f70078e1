import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { describeDoseRow } from '../../components/doseRowText';
import type { RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { useDoseFeedback } from '../../components/useDoseFeedback';
import { isDoseEarly } from '../../domain/doseStatus';
import { formatAlreadyGiven, formatDoseTime } from '../../domain/doseText';
import { findDayDose } from '../../store/doses';
import { recordDoses } from '../../store/doseWrites';
import { RowGroup } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { DoseEntrySheet } from './DoseEntrySheet';
import { DoseSummaryRow } from './DoseSummaryRow';
import { MissingMedication } from './MissingMedication';

export const ScheduledDoseSheet = observer(function ScheduledDoseSheet({
  route,
}: RouteProps<'ScheduledDoseForm'>) {
  const { doseKeys, initialGivenAt } = route.params;
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const reportDoses = useDoseFeedback();
  const currentDoses = doseKeys.flatMap((key) => findDayDose(binderStore, key, device.nowMs) ?? []);
  // The form keeps the doses that it opened with, whatever sync changes meanwhile.
  const [doses] = useState(currentDoses);
  const [firstDose] = doses;
  if (!firstDose) return <MissingMedication />;

  const dueText = formatDoseTime(firstDose, display.today, display);
  const header = (
    <>
      <RowGroup>
        {doses.map((dose) => (
          <DoseSummaryRow
            key={dose.medicationId}
            medication={dose.medication}
            strength={dose.strength}
            subtitle={`Due ${dueText}`}
            detail={describeDoseRow(binderStore, dose, display).summary}
          />
        ))}
      </RowGroup>
      {doses
        .flatMap((dose) => describeDoseRow(binderStore, dose, display).warnings)
        .map((warning) => (
          <Notice key={warning} title={warning} />
        ))}
      {isDoseEarly(firstDose.scheduledAt, device.nowMs) && (
        <Notice title={`Not due until ${dueText}`} />
      )}
      {currentDoses.map(
        ({ medication, outcome }) =>
          outcome?.status === 'given' &&
          outcome.createdBy !== binderStore.access.memberId && (
            <Notice
              key={medication.id}
              title={formatAlreadyGiven(
                outcome,
                binderStore.getMemberName(outcome.givenBy),
                display,
              )}
              message={medication.name}
            />
          ),
      )}
    </>
  );
  // A replaced dose may have been given before the change or after it, so its amount is asked for.
  const quantity = firstDose.replacingStep
    ? { ...firstDose, quantityThousandths: null }
    : firstDose;
  const initialEntry = initialGivenAt === undefined ? {} : { givenAt: initialGivenAt };

  return (
    <DoseEntrySheet
      title={doses.length > 1 ? 'Record doses' : 'Record dose'}
      header={header}
      quantity={doses.length > 1 ? null : quantity}
      canSkip
      initialEntry={initialEntry}
      save={(entry) => reportDoses(recordDoses(binderStore, doses, { ...initialEntry, ...entry }))}
    />
  );
});
