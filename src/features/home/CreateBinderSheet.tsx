import { type } from 'arktype';
import { observer } from 'mobx-react-lite';

import { binderNameRule, ownDisplayNameRule } from '../../components/nameRules';
import { useServices, useSession } from '../../components/ServicesContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { createNameRule } from '../../domain/formRules';
import { createBinder } from '../../store/createBinder';
import { Card } from '../../ui/Card';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { Section } from '../../ui/Section';

const schema = type({
  name: binderNameRule,
  fullName: createNameRule(),
  ownerDisplayName: ownDisplayNameRule,
});

export const CreateBinderSheet = observer(function CreateBinderSheet() {
  const { device } = useServices();
  const { store } = useSession();
  const reportWrite = useWriteFeedback();
  const knownBinder = store.listReadyBinders().find(({ access }) => access.memberId !== null);
  const form = useSheetForm({
    schema,
    defaultValues: {
      name: '',
      fullName: '',
      ownerDisplayName: knownBinder?.getMemberName(knownBinder.access.memberId) ?? '',
    },
    save: (values) =>
      reportWrite(createBinder(store, { ...values, timeZone: device.state.timeZone })),
  });

  return (
    <FormSheet title="New binder" form={form}>
      <Section title="Who are you caring for?">
        <Card>
          <FormTextField
            control={form.control}
            name="name"
            label="What you call them"
            placeholder="Mom"
            autoCapitalize="words"
            autoFocus
          />
          <FormTextField
            control={form.control}
            name="fullName"
            label="Full name"
            hint="Prints on the emergency page. You can add it later."
            autoCapitalize="words"
            autoCorrect={false}
          />
        </Card>
      </Section>
      <Section title="And you?">
        <Card>
          <FormTextField
            control={form.control}
            name="ownerDisplayName"
            label="What the family calls you"
            hint="Shows beside the doses and notes you record."
            autoCapitalize="words"
            textContentType="givenName"
          />
        </Card>
      </Section>
    </FormSheet>
  );
});
