import type { ReactElement, ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { ContactField } from '../../components/ContactField';
import { Card } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { FormTextField } from '../../ui/form/TextField';
import type { MedicationSheetForm } from './useMedicationForm';

interface InstructionsFieldProps {
  form: MedicationSheetForm;
  startsTomorrow: boolean;
}

export function InstructionsField({ form, startsTomorrow }: InstructionsFieldProps): ReactElement {
  return (
    <FormTextField
      control={form.control}
      name="instructions"
      label="Instructions"
      hint={
        startsTomorrow
          ? 'These start tomorrow, with the new dose. Today keeps the earlier ones.'
          : 'Copy them from the label. They print in full on the emergency page.'
      }
      autoCorrect={false}
      multiline
    />
  );
}

interface DetailFieldsProps {
  form: MedicationSheetForm;
  /** False when the schedule shows the instructions, for a dose that varies. */
  instructionsField: ReactNode;
}

export function DetailFields({ form, instructionsField }: DetailFieldsProps): ReactElement {
  const { errors, defaultValues } = form.formState;
  return (
    <Disclosure
      label="Instructions, purpose and prescriber"
      // Instructions often name an amount, so they stay in view while the dose is edited.
      isInitiallyExpanded={Boolean(defaultValues?.instructions)}
      hasError={Boolean(
        errors.purpose ?? errors.route ?? (instructionsField && errors.instructions),
      )}
    >
      <Card>
        {instructionsField}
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
