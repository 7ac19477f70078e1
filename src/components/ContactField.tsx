import { observer } from 'mobx-react-lite';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Contact } from '../domain/records';
import { listContacts } from '../store/contacts';
import type { FieldProps } from '../ui/form/Field';
import { PickerField } from '../ui/form/SelectField';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore } from './BinderContext';
import { useAppNavigation } from './routes';

// A record ID cannot start with a colon, so these never collide with a contact's ID.
const CREATE_ACTION = { value: ':create', label: 'New contact…' };
const CLEAR_ACTION = { value: ':clear', label: 'None' };

interface ContactFieldProps extends FieldProps {
  /** Listed first, and preselected for a new contact. */
  kind: Contact['kind'];
  /** A contact ID. */
  value: string | null;
  onChange: (contactId: string | null) => void;
}

export const ContactField = observer(function ContactField({
  kind,
  value,
  onChange,
  ...field
}: ContactFieldProps) {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { dialogs, generateId } = usePlatform();
  const contact = binderStore.findRecord('contact', value);

  // The contact form saves under an ID chosen here, so no callback goes through route parameters.
  const [newContactId, setNewContactId] = useState<string | null>(null);
  const createdContactId = binderStore.findRecord('contact', newContactId)?.id;
  const selectContact = useEffectEvent(onChange);
  useEffect(() => {
    if (createdContactId) selectContact(createdContactId);
  }, [createdContactId]);

  const openContactForm = () => {
    const id = generateId();
    setNewContactId(id);
    navigation.navigate('ContactForm', {
      binderId: binderStore.binderId,
      newContactId: id,
      initialFields: { kind },
    });
  };

  const chooseContact = async () => {
    const contactActions = listContacts(binderStore, kind).map(({ id, name, relationship }) => ({
      value: id,
      label: relationship ? `${name} (${relationship})` : name,
    }));
    const choice = await dialogs.showActionSheet({
      title: field.label,
      actions: [CREATE_ACTION, ...contactActions, ...(contact ? [CLEAR_ACTION] : [])],
      cancelLabel: 'Cancel',
    });
    if (choice === CREATE_ACTION.value) openContactForm();
    else if (choice === CLEAR_ACTION.value) onChange(null);
    else if (choice !== null) onChange(choice);
  };

  return (
    <PickerField
      {...field}
      valueLabel={contact?.name ?? 'Choose'}
      onPress={() => void chooseContact()}
    />
  );
});
