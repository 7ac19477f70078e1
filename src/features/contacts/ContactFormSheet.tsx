import { type } from 'arktype';
import BookUser from 'lucide-react-native/icons/book-user';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { useBinderStore } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import type { RouteProps } from '../../components/routes';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { createNameRule, createNoteRule } from '../../domain/formRules';
import { CONTACT_KIND_LABELS } from '../../domain/labels';
import type { RecordFields } from '../../domain/records';
import { getChangedFields } from '../../domain/records/editRecord';
import { contactSchema } from '../../domain/records/profile';
import { CONTACT_KINDS } from '../../store/contacts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormSheet } from '../../ui/form/FormSheet';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { SwitchRow } from '../../ui/SwitchRow';
import { useAddressBookImport } from './useAddressBookImport';

const schema = type({
  name: createNameRule('Enter a name.'),
  kind: contactSchema.get('kind'),
  relationship: createNameRule(),
  phone: createNameRule(),
  notes: createNoteRule(),
  isEmergencyContact: 'boolean',
});

const EMPTY_CONTACT_FIELDS: RecordFields<'contact'> = {
  name: '',
  kind: 'family',
  relationship: '',
  phone: '',
  notes: '',
  isEmergencyContact: false,
};

const FILL_OPTIONS = { shouldDirty: true, shouldValidate: true };

const KIND_OPTIONS = CONTACT_KINDS.map((kind) => ({
  value: kind,
  label: CONTACT_KIND_LABELS[kind],
}));

export const ContactFormSheet = observer(function ContactFormSheet({
  route,
}: RouteProps<'ContactForm'>) {
  const { contactId, newContactId, initialFields } = route.params;
  const binderStore = useBinderStore();
  const deleteRecord = useDeleteRecord();
  const importContact = useAddressBookImport();
  const reportWrite = useWriteFeedback();
  const [contact] = useState(() => binderStore.findRecordIncludingDeleted('contact', contactId));
  const { name, kind, relationship, phone, notes, isEmergencyContact } = contact ?? {
    ...EMPTY_CONTACT_FIELDS,
    ...initialFields,
  };
  const form = useSheetForm({
    schema,
    defaultValues: { name, kind, relationship, phone, notes, isEmergencyContact },
    save: (values) =>
      reportWrite(
        binderStore.write((writer) =>
          contact
            ? writer.updateRecord('contact', contact.id, getChangedFields(contact, values))
            : writer.createRecord('contact', values, newContactId),
        ),
      ),
  });
  const { control } = form;
  const isDoctor = form.watch('kind') === 'doctor';

  const fillFromAddressBook = async () => {
    const importedContact = await importContact();
    if (importedContact?.name) form.setValue('name', importedContact.name, FILL_OPTIONS);
    if (importedContact) form.setValue('phone', importedContact.phone, FILL_OPTIONS);
  };

  return (
    <FormSheet title={contact ? 'Edit contact' : 'New contact'} form={form}>
      {contact ? (
        <ConflictNotice targetId={contact.id} />
      ) : (
        <Button
          label="Import from iPhone contacts"
          icon={BookUser}
          variant="secondary"
          onPress={() => void fillFromAddressBook()}
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="kind"
          render={({ field: { value, onChange } }) => (
            <ChoiceField label="Kind" options={KIND_OPTIONS} value={value} onChange={onChange} />
          )}
        />
        <FormTextField
          control={control}
          name="relationship"
          label={isDoctor ? 'Specialty' : 'Relationship or role'}
          hint={isDoctor ? 'Like cardiology.' : 'Like daughter or home aide.'}
          autoCapitalize="none"
        />
      </Card>
      <Card>
        <Controller
          control={control}
          name="isEmergencyContact"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              label="Emergency contact"
              description="Prints on the emergency page."
              value={value}
              onChange={onChange}
            />
          )}
        />
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Card>
      {contact && (
        <DeleteButton
          label="Delete contact"
          onPress={() => {
            if (deleteRecord('contact', contact.id, `${name} deleted`)) form.close();
          }}
        />
      )}
    </FormSheet>
  );
});
