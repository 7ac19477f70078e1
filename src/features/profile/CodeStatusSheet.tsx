import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import { Controller } from 'react-hook-form';

import { ContactField } from '../../components/ContactField';
import { createNameRule, createNoteRule } from '../../domain/formRules';
import { CODE_STATUS_LABELS } from '../../domain/labels';
import { codeStatusSchema, profileSchema, type CodeStatus } from '../../domain/records/profile';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { Footnote } from '../../ui/Section';
import { useProfileForm } from './useProfileForm';

const schema = type({
  codeStatus: {
    kind: codeStatusSchema.get('kind'),
    note: createNoteRule(),
    orderLocation: createNameRule(),
  },
  healthCareAgentId: profileSchema.get('healthCareAgentId'),
});

const KIND_OPTIONS = Object.entries(CODE_STATUS_LABELS).map(([value, label]) => ({
  value: value as CodeStatus['kind'],
  label,
}));

export const CodeStatusSheet = observer(function CodeStatusSheet() {
  const form = useProfileForm(schema, ({ codeStatus, healthCareAgentId }) => ({
    codeStatus,
    healthCareAgentId,
  }));
  const { control } = form;
  return (
    <FormSheet title="Code status" form={form}>
      <Card>
        <Controller
          control={control}
          name="codeStatus.kind"
          render={({ field: { value, onChange } }) => (
            <ChoiceField
              label="What has been decided?"
              options={KIND_OPTIONS}
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="codeStatus.orderLocation"
          label="Where the signed order is"
          placeholder="Like on the refrigerator"
        />
        <FormTextField control={control} name="codeStatus.note" label="Note" multiline />
      </Card>
      <Card>
        <Controller
          control={control}
          name="healthCareAgentId"
          render={({ field: { value, onChange } }) => (
            <ContactField
              label="Health care agent"
              hint="The person named to make medical decisions."
              kind="family"
              value={value}
              onChange={onChange}
            />
          )}
        />
      </Card>
      <Footnote>This is your family’s record. It is not a medical order.</Footnote>
    </FormSheet>
  );
});
