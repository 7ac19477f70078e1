import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { OptionRow } from '../../components/OptionRow';
import { useAppNavigation } from '../../components/routes';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { CONTACT_KIND_LABELS } from '../../domain/labels';
import type { Contact } from '../../domain/records';
import { capitalizeFirst, joinDetails } from '../../domain/text';
import { listContacts } from '../../store/contacts';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
import { CloseButton } from '../../ui/Sheet';

export const EmergencyContactsSheet = observer(function EmergencyContactsSheet() {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const reportWrite = useWriteFeedback();
  const contacts = listContacts(binderStore);

  const toggleContact = ({ id, isEmergencyContact }: Contact) =>
    reportWrite(
      binderStore.write((writer) =>
        writer.updateRecord('contact', id, { isEmergencyContact: !isEmergencyContact }),
      ),
    );
  const addContact = () =>
    navigation.navigate('ContactForm', {
      binderId: binderStore.binderId,
      initialFields: { isEmergencyContact: true },
    });

  return (
    <Screen barLeft={null} barTitle="Emergency contacts" barRight={<CloseButton label="Done" />}>
      <Footnote>
        {contacts.length > 0
          ? 'The people you check print on the emergency page.'
          : 'Add the people a responder should call. They print on the emergency page.'}
      </Footnote>
      {contacts.length > 0 && (
        <RowGroup>
          {contacts.map((contact) => (
            <OptionRow
              key={contact.id}
              title={contact.name}
              subtitle={joinDetails([
                capitalizeFirst(contact.relationship) || CONTACT_KIND_LABELS[contact.kind],
                contact.phone === '' && 'No phone number',
              ])}
              isChecked={contact.isEmergencyContact}
              onPress={() => toggleContact(contact)}
            />
          ))}
        </RowGroup>
      )}
      <Button label="New contact" icon={Plus} variant="secondary" onPress={addContact} />
    </Screen>
  );
});
