import Phone from 'lucide-react-native/icons/phone';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { AddButton } from '../../components/AddButton';
import { useBinderStore } from '../../components/BinderContext';
import { ContactRow } from '../../components/ContactRow';
import { useAppNavigation } from '../../components/routes';
import type { Contact } from '../../domain/records';
import { listContactGroups } from '../../store/contacts';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const GROUP_TITLES: Record<Contact['kind'], string> = {
  family: 'Family',
  doctor: 'Doctors',
  pharmacy: 'Pharmacies',
  agency: 'Agencies',
  other: 'Others',
};

function ContactEntry({ contact }: { contact: Contact }): ReactElement {
  const { isEmergencyContact, notes } = contact;
  const details = [isEmergencyContact && 'emergency contact', notes].filter(Boolean).join(', ');
  return (
    <ContactRow contact={contact} details={details}>
      {isEmergencyContact && (
        <Text variant="caption" color="danger">
          Emergency contact
        </Text>
      )}
      {notes !== '' && <Text variant="secondary">{notes}</Text>}
    </ContactRow>
  );
}

export const ContactsScreen = observer(function ContactsScreen() {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { binderId, canEdit } = binderStore;
  const groups = listContactGroups(binderStore);
  const addContact = () => navigation.navigate('ContactForm', { binderId });

  return (
    <Screen
      title="Contacts"
      barRight={canEdit && <AddButton label="Add contact" onPress={addContact} />}
    >
      {groups.map(({ kind, contacts }) => (
        <Section key={kind} title={GROUP_TITLES[kind]}>
          <RowGroup>
            {contacts.map((contact) => (
              <ContactEntry key={contact.id} contact={contact} />
            ))}
          </RowGroup>
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon={Phone}
          tone="violet"
          title="No contacts yet"
          message={
            canEdit
              ? 'Keep doctors, the pharmacy and family one tap from a call.'
              : 'Contacts that your family adds will show here.'
          }
          action={canEdit ? { label: 'Add a contact', icon: Plus, onPress: addContact } : undefined}
        />
      )}
    </Screen>
  );
});
