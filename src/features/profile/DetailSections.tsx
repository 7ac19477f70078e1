import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { ContactRow } from '../../components/ContactRow';
import { useAppNavigation } from '../../components/routes';
import { CODE_STATUS_LABELS } from '../../domain/labels';
import { listContacts } from '../../store/contacts';
import { CARE_NOTES } from './careNotes';
import { ProfileSection } from './ProfileSection';
import { ValueRow } from './ValueRow';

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
      <ValueRow value={kind === 'unknown' ? '' : CODE_STATUS_LABELS[kind]} />
      {note !== '' && <ValueRow label="Note" value={note} />}
      {orderLocation !== '' && <ValueRow label="Where the signed order is" value={orderLocation} />}
      {agent ? (
        <ContactRow contact={agent} role="Health care agent" />
      ) : (
        <ValueRow label="Health care agent" />
      )}
    </ProfileSection>
  );
});

export const EmergencyContactSection = observer(function EmergencyContactSection() {
  const action = useSheetAction('EmergencyContacts', 'Choose', 'emergency contacts');
  const contacts = listContacts(useBinderStore()).filter((contact) => contact.isEmergencyContact);
  return (
    <ProfileSection title="Emergency contacts" action={action}>
      {contacts.length === 0 && <ValueRow />}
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
        <ValueRow key={name} label={label} value={profile[name]} />
      ))}
    </ProfileSection>
  );
});

export const IdentitySection = observer(function IdentitySection() {
  const { sex, language, address, preferredHospital } = useBinderStore().profile;
  const action = useSheetAction('ProfileIdentity', 'Edit', 'personal details');
  return (
    <ProfileSection title="Personal details" action={action}>
      <ValueRow label="Sex" value={sex} />
      <ValueRow label="Language" value={language} />
      <ValueRow label="Address" value={address} />
      <ValueRow label="Preferred hospital" value={preferredHospital} />
    </ProfileSection>
  );
});
