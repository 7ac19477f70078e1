import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import type { Contact } from '../domain/records';
import { Button } from '../ui/Button';
import { useCallPhone } from './useCallPhone';

/** Renders nothing for a contact without a phone number. */
export function CallButton({
  contact,
}: {
  contact: Pick<Contact, 'name' | 'phone'>;
}): ReactElement | null {
  const callPhone = useCallPhone();
  if (contact.phone === '') return null;
  return (
    <Button
      label="Call"
      accessibilityLabel={`Call ${contact.name}`}
      icon={Phone}
      variant="secondary"
      isCompact
      onPress={() => callPhone(contact.phone)}
    />
  );
}
