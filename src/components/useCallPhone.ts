import { createTelUrl } from '../domain/phone';
import { usePlatform } from '../ui/PlatformContext';

export function useCallPhone(): (phone: string) => void {
  const { links, toasts } = usePlatform();
  const callPhone = async (phone: string) => {
    const url = createTelUrl(phone);
    if (url !== null && (await links.openUrl(url))) return;
    toasts.show({
      message: `The call couldn’t be started. The number is ${phone}.`,
      isError: true,
    });
  };
  return (phone) => void callPhone(phone);
}
