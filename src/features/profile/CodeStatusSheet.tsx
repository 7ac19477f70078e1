import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { ContactField } from '../../components/ContactField';
import { OptionRow } from '../../components/OptionRow';
import { createNameRule, createNoteRule } from '../../domain/formRules';
import { CODE_STATUS_LABELS } from '../../domain/labels';
import { codeStatusSchema, profileSchema } from '../../domain/records/profile';
import { Card, RowGroup } from '../../ui/Card';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { listOptions } from '../../ui/options';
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

const KIND_OPTIONS = listOptions(CODE_STATUS_LABELS);

export const CodeStatusSheet = observer(function CodeStatusSheet() {
  const form = useProfileForm(schema, ({ codeStatus, healthCareAgentId }) => ({
    codeStatus,
    healthCareAgentId,
  }));
  const { control } = form;
  return (
    <FormSheet title="Code status" form={form}>
      <Controller
        control={control}
        name="codeStatus.kind"
        render={({ field: { value, onChange } }) => (
          <View role="radiogroup" aria-label="Code status">
            <RowGroup>
              {KIND_OPTIONS.map(({ value: kind, label }) => (
                <OptionRow
                  key={kind}
                  role="radio"
                  title={label}
                  isChecked={kind === value}
                  onPress={() => onChange(kind)}
                />
              ))}
            </RowGroup>
          </View>
        )}
      />
      <Card>
        <FormTextField
          control={control}
          name="codeStatus.orderLocation"
          label="Where the signed order is"
          hint="Like on the refrigerator."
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
