import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { ContactRow } from '../../components/ContactRow';
import { useAppNavigation } from '../../components/routes';
import { CODE_STATUS_LABELS } from '../../domain/labels';
import { listContacts } from '../../store/contacts';
import { CARE_NOTES } from './careNotes';
import { FactRow, ProfileSection } from './ProfileSection';

type SheetName = 'ProfileCareNotes' | 'ProfileCodeStatus' | 'ProfileIdentity' | 'EmergencyContacts';

function useSheetAction(sheetName: SheetName, label: string, subject: string) {
  const { binderId } = useBinderStore();
  const navigation = useAppNavigation();
  return {
    label,
    accessibilityLabel: `${label} ${subject}`,
    onPress: () => navigation.navigate(sheetName, { binderId }),
  };
}

export const CodeStatusSection = observer(function CodeStatusSection() {
  const binderStore = useBinderStore();
  const action = useSheetAction('ProfileCodeStatus', 'Edit', 'code status');
  const { codeStatus, healthCareAgentId } = binderStore.profile;
  const { kind, note, orderLocation } = codeStatus;
  const agent = binderStore.findRecord('contact', healthCareAgentId);
  return (
    <ProfileSection title="Code status" action={action}>
      <FactRow value={kind === 'unknown' ? '' : CODE_STATUS_LABELS[kind]} />
      {note !== '' && <FactRow label="Note" value={note} />}
      {orderLocation !== '' && <FactRow label="Where the signed order is" value={orderLocation} />}
      {agent ? (
        <ContactRow contact={agent} role="Health care agent" />
      ) : (
        <FactRow label="Health care agent" />
      )}
    </ProfileSection>
  );
});

export const EmergencyContactSection = observer(function EmergencyContactSection() {
  const action = useSheetAction('EmergencyContacts', 'Choose', 'emergency contacts');
  const contacts = listContacts(useBinderStore()).filter((contact) => contact.isEmergencyContact);
  return (
    <ProfileSection title="Emergency contacts" action={action}>
      {contacts.length === 0 && <FactRow />}
      {contacts.map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
    </ProfileSection>
  );
});

export const CareNoteSection = observer(function CareNoteSection() {
  const { profile } = useBinderStore();
  const action = useSheetAction('ProfileCareNotes', 'Edit', 'what’s good to know');
  return (
    <ProfileSection title="Good to know" action={action}>
      {CARE_NOTES.map(({ name, label }) => (
        <FactRow key={name} label={label} value={profile[name]} />
      ))}
    </ProfileSection>
  );
});

export const IdentitySection = observer(function IdentitySection() {
  const { sex, language, address, preferredHospital } = useBinderStore().profile;
  const action = useSheetAction('ProfileIdentity', 'Edit', 'personal details');
  return (
    <ProfileSection title="Personal details" action={action}>
      <FactRow label="Sex" value={sex} />
      <FactRow label="Language" value={language} />
      <FactRow label="Address" value={address} />
      <FactRow label="Preferred hospital" value={preferredHospital} />
    </ProfileSection>
  );
});
