import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ContactField } from '../../components/ContactField';
import { formatQuantity, getPluralUnit } from '../../domain/quantity';
import type { DoseUnit } from '../../domain/records/medication';
import type { Quantity } from '../../domain/refillForecast';
import { Card } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { FormTextField } from '../../ui/form/TextField';
import { QUANTITY_INPUT_PROPS } from './QuantityBox';
import type { MedicationSheetForm } from './useMedicationForm';

interface RefillFieldsProps {
  form: MedicationSheetForm;
  unit: DoseUnit;
  quantityOnHand: Quantity | null;
  isAsNeeded: boolean;
}

export function RefillFields({
  form,
  unit,
  quantityOnHand,
  isAsNeeded,
}: RefillFieldsProps): ReactElement {
  const { errors } = form.formState;
  const quantityHint = quantityOnHand
    ? `Now ${formatQuantity(quantityOnHand.quantityThousandths, quantityOnHand.unit)}. Leave this blank to keep that count.`
    : 'Optional. With a count, everyone sees when it’s running low.';
  return (
    <Disclosure
      label="Supply and refills"
      hasError={Boolean(errors.quantityOnHand ?? errors.refillWarningDays)}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="quantityOnHand"
          label={`On hand (${getPluralUnit(unit)})`}
          hint={quantityHint}
          {...QUANTITY_INPUT_PROPS}
        />
        {(!isAsNeeded || errors.refillWarningDays) && (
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
}
