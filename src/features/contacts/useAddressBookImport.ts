import { usePickerFeedback } from '../../components/usePickerFeedback';
import { capitalizeFirst } from '../../domain/text';
import { usePlatform } from '../../ui/PlatformContext';

/** Returns a function that picks a person and one of their numbers, or gives null on cancel. */
export function useAddressBookImport(): () => Promise<{ name: string; phone: string } | null> {
  const { dialogs, pickers } = usePlatform();
  const reportPick = usePickerFeedback();
  return async () => {
    const contact = reportPick('contacts', await pickers.pickContact());
    if (!contact) return null;
    const { name, phoneNumbers } = contact;
    if (phoneNumbers.length < 2) return { name, phone: phoneNumbers[0]?.number ?? '' };

    const chosenIndex = await dialogs.showActionSheet({
      title: 'Which number?',
      message: name,
      actions: phoneNumbers.map(({ label, number }, index) => ({
        value: String(index),
        label: label ? `${capitalizeFirst(label)}: ${number}` : number,
      })),
      cancelLabel: 'Cancel',
    });
    const phoneNumber = chosenIndex === null ? undefined : phoneNumbers[Number(chosenIndex)];
    return phoneNumber ? { name, phone: phoneNumber.number } : null;
  };
}
