import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Heart from 'lucide-react-native/icons/heart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { formatPhoneField } from '../domain/phone';
import type { Contact } from '../domain/records';
import { capitalizeFirst } from '../domain/text';
import { IconTile } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tokens';
import { useBinderStore } from './BinderContext';
import { CallButton } from './CallButton';
import { useAppNavigation } from './routes';

const KIND_ICONS: Record<Contact['kind'], { icon: LucideIcon; tone: Tone }> = {
  family: { icon: Heart, tone: 'violet' },
  doctor: { icon: Stethoscope, tone: 'blue' },
  pharmacy: { icon: Store, tone: 'accent' },
  agency: { icon: Building, tone: 'warning' },
  other: { icon: User, tone: 'neutral' },
};

/** Sixteen digits and signs of secondary text fit a 375 pt screen up to this scale. */
const PHONE_MAX_SCALE = 2.2;

interface ContactRowProps {
  contact: Contact;
  /** Defaults to the contact's relationship. */
  role?: string;
  /** What VoiceOver reads for `children`. */
  details?: string;
  children?: ReactNode;
}

/** A contact with its Call button. For an editor, the row opens the contact's form. */
export const ContactRow = observer(function ContactRow({
  contact,
  role = contact.relationship,
  details,
  children,
}: ContactRowProps) {
  const { binderId, canEdit } = useBinderStore();
  const navigation = useAppNavigation();
  const { id, name, kind, phone } = contact;
  return (
    <Row
      title={name}
      subtitle={capitalizeFirst(role)}
      accessibilityLabel={[`Edit ${name}`, role, phone, details].filter(Boolean).join(', ')}
      leading={<IconTile {...KIND_ICONS[kind]} size={40} />}
      trailing={phone !== '' && <CallButton contact={contact} />}
      onPress={
        canEdit ? () => navigation.navigate('ContactForm', { binderId, contactId: id }) : undefined
      }
    >
      <Text variant="secondary" color="textSecondary" maxScale={PHONE_MAX_SCALE}>
        {phone === '' ? 'No phone number' : formatPhoneField(phone)}
      </Text>
      {children}
    </Row>
  );
});
