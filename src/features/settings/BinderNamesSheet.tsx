import { type } from 'arktype';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { binderNameRule, ownDisplayNameRule } from '../../components/nameRules';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { BINDER_RECORD_ID } from '../../domain/records/binder';
import { getChangedFields } from '../../domain/records/editRecord';
import { Card } from '../../ui/Card';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';

const schema = type({
  name: binderNameRule,
  displayName: ownDisplayNameRule,
});

export const BinderNamesSheet = observer(function BinderNamesSheet() {
  const binderStore = useBinderStore();
  const reportWrite = useWriteFeedback();
  const [valuesWhenOpened] = useState(() => ({
    name: binderStore.binder.name,
    displayName: binderStore.getMemberName(binderStore.access.memberId),
  }));
  const form = useSheetForm({
    schema,
    defaultValues: valuesWhenOpened,
    save: (values) => {
      const { name, displayName } = getChangedFields(valuesWhenOpened, values);
      return reportWrite(
        binderStore.write((writer) => {
          if (name) writer.updateRecord('binder', BINDER_RECORD_ID, { name });
          if (displayName) writer.updateRecord('member', writer.memberId, { displayName });
        }),
      );
    },
  });

  return (
    <FormSheet title="Names" form={form}>
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label="What you call them"
          hint="The binder’s name, for everyone in the circle."
          autoCapitalize="words"
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label="What the family calls you"
          hint="Shows beside the doses and notes you record."
          autoCapitalize="words"
          textContentType="givenName"
        />
      </Card>
    </FormSheet>
  );
});
