import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import type { RouteProps } from '../../components/routes';
import { toRecordDoseResults, useDoseFeedback } from '../../components/useDoseFeedback';
import { findAsNeededQuantity } from '../../domain/doseAsNeeded';
import { formatDoseDirections } from '../../domain/doseText';
import { getStepStart } from '../../domain/schedule';
import { formatRelativeInstant } from '../../domain/timeFormat';
import { findLastGivenDose } from '../../store/doses';
import { recordAsNeededDose } from '../../store/doseWrites';
import { RowGroup } from '../../ui/Card';
import { DoseEntrySheet } from './DoseEntrySheet';
import { DoseSummaryRow } from './DoseSummaryRow';
import { MissingMedication } from './MissingMedication';
import { useOpenedMedication } from './useOpenedMedication';

export const AsNeededDoseSheet = observer(function AsNeededDoseSheet({
  route,
}: RouteProps<'AsNeededDoseForm'>) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const reportDoses = useDoseFeedback();
  const openedMedication = useOpenedMedication(route.params.medicationId);
  if (!openedMedication) return <MissingMedication />;

  const { medication, step } = openedMedication;
  const quantity = { quantityThousandths: findAsNeededQuantity(step), unit: step.unit };
  const lastDose = findLastGivenDose(binderStore, medication.id);
  return (
    <DoseEntrySheet
      title="Record dose"
      header={
        <RowGroup>
          <DoseSummaryRow
            medication={medication}
            strength={step.strength}
            subtitle={formatDoseDirections(quantity, medication, getStepStart(step))}
            detail={
              lastDose
                ? `Last given ${formatRelativeInstant(lastDose.givenAt, display)}`
                : undefined
            }
          />
        </RowGroup>
      }
      quantity={quantity}
      canSkip={false}
      save={(entry) =>
        reportDoses(toRecordDoseResults(recordAsNeededDose(binderStore, medication, entry)))
      }
    />
  );
});
