import { observer } from 'mobx-react-lite';
import { Controller } from 'react-hook-form';

import { useBinderStore } from '../../components/BinderContext';
import { ContactField } from '../../components/ContactField';
import { useServices } from '../../components/ServicesContext';
import { describeCountField } from '../../domain/medicationCountText';
import type { Medication } from '../../domain/records';
import type { DosingValues } from '../../domain/scheduleDosingValues';
import type { ScheduleDraft } from '../../domain/scheduleDraft';
import { getLocalDateTime } from '../../domain/time';
import { getQuantityOnHand } from '../../store/inventory';
import { Card } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { FormTextField } from '../../ui/form/TextField';
import { QUANTITY_INPUT_PROPS } from './QuantityBox';
import type { MedicationSheetForm } from './useMedicationForm';

interface RefillFieldsProps {
  form: MedicationSheetForm;
  /** Null for a new medication. */
  medication: Medication | null;
  dosing: DosingValues;
  draft: ScheduleDraft;
}

export const RefillFields = observer(function RefillFields({
  form,
  medication,
  dosing,
  draft,
}: RefillFieldsProps) {
  const binderStore = useBinderStore();
  const { nowMs } = useServices().device;
  const { errors } = form.formState;
  const supply = medication && getQuantityOnHand(binderStore, medication, nowMs);
  const { label, hint, hasStrengthChange } = describeCountField(
    { supply, storedSchedule: medication?.schedule ?? null, dosing, draft },
    getLocalDateTime(nowMs, binderStore.timeZone),
  );
  const needsAttention = hasStrengthChange && supply !== null;
  return (
    <Disclosure
      key={String(needsAttention)}
      label="Supply and refills"
      isInitiallyExpanded={needsAttention}
      hasError={Boolean(errors.quantityOnHand ?? errors.refillWarningDays)}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="quantityOnHand"
          label={label}
          hint={hint}
          {...QUANTITY_INPUT_PROPS}
        />
        {(dosing.frequency !== 'asNeeded' || errors.refillWarningDays) && (
          <FormTextField
            control={form.control}
            name="refillWarningDays"
            label="Warn this many days before it runs out"
            keyboardType="number-pad"
            returnKeyType="done"
          />
        )}
        <Controller
          control={form.control}
          name="pharmacyId"
          render={({ field: { value, onChange } }) => (
            <ContactField label="Pharmacy" kind="pharmacy" value={value} onChange={onChange} />
          )}
        />
      </Card>
    </Disclosure>
  );
});
