import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { ContactField } from '../../components/ContactField';
import { Card } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { FormTextField } from '../../ui/form/TextField';
import type { MedicationSheetForm } from './useMedicationForm';

export function InstructionsField({ form }: { form: MedicationSheetForm }): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="instructions"
      label="Instructions"
      hint="Copy them from the label. They print in full on the emergency page."
      autoCorrect={false}
      multiline
    />
  );
}

interface DetailFieldsProps {
  form: MedicationSheetForm;
  /** False when the schedule shows the instructions, for a dose that varies. */
  hasInstructions: boolean;
}

export function DetailFields({ form, hasInstructions }: DetailFieldsProps): ReactElement {
  const { errors, defaultValues } = form.formState;
  return (
    <Disclosure
      label="Instructions, purpose and prescriber"
      // Instructions often name an amount, so they stay in view while the dose is edited.
      isInitiallyExpanded={Boolean(defaultValues?.instructions)}
      hasError={Boolean(errors.purpose ?? errors.route ?? (hasInstructions && errors.instructions))}
    >
      <Card>
        {hasInstructions && <InstructionsField form={form} />}
        <FormTextField control={form.control} name="purpose" label="What it’s for" />
        <FormTextField
          control={form.control}
          name="route"
          label="How it’s taken"
          hint="Like by mouth, or left eye."
          autoCapitalize="none"
        />
        <Controller
          control={form.control}
          name="prescriberId"
          render={({ field: { value, onChange } }) => (
            <ContactField label="Prescriber" kind="doctor" value={value} onChange={onChange} />
          )}
        />
      </Card>
    </Disclosure>
  );
}
