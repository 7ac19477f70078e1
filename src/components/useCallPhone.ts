import { parsePhoneField } from '../domain/phone';
import { usePlatform } from '../ui/PlatformContext';

/** Returns a function that dials a phone field, and asks first when the field is ambiguous. */
export function useCallPhone(): (phone: string) => void {
  const { dialogs, links, toasts } = usePlatform();
  const showError = (message: string) => toasts.show({ message, isError: true });

  const callPhone = async (phone: string) => {
    const { numbers, isUnambiguous } = parsePhoneField(phone);
    const [firstNumber] = numbers;
    if (!firstNumber) {
      showError(`Not dialed. We couldn’t find a complete phone number in “${phone}”.`);
      return;
    }
    const url = isUnambiguous
      ? firstNumber.url
      : await dialogs.showActionSheet({
          title: 'Which number?',
          message: phone,
          actions: numbers.map((number) => ({ value: number.url, label: `Call ${number.label}` })),
          cancelLabel: 'Cancel',
        });
    if (url === null || (await links.openUrl(url))) return;
    showError(`The call couldn’t be started. The number is ${phone}.`);
  };
  return (phone) => void callPhone(phone);
}
