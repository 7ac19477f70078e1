import { type } from 'arktype';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { createNameRule } from '../../domain/formRules';
import { DOCUMENT_CATEGORY_LABELS } from '../../domain/labels';
import { documentSchema } from '../../domain/records/document';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormTextField } from '../../ui/form/TextField';
import type { SheetForm } from '../../ui/form/useSheetForm';
import { listOptions } from '../../ui/options';
import { SwitchRow } from '../../ui/SwitchRow';

export const documentFormSchema = type({
  title: createNameRule('Enter a title, like Insurance card.'),
  category: documentSchema.get('category'),
  isInPacket: 'boolean',
});

const CATEGORY_OPTIONS = listOptions(DOCUMENT_CATEGORY_LABELS);

export function DocumentFields({
  control,
}: Pick<SheetForm<typeof documentFormSchema>, 'control'>): ReactElement {
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          clearButtonMode="while-editing"
        />
        <Controller
          control={control}
          name="category"
          render={({ field: { value, onChange } }) => (
            <ChoiceField
              label="Type"
              options={CATEGORY_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="isInPacket"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              label="Include in the packet"
              description="Prints behind the emergency page."
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
    </>
  );
}
