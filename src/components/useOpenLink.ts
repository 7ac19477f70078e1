import { usePlatform } from '../ui/PlatformContext';

export function useOpenLink(): (url: string) => void {
  const { links, toasts } = usePlatform();
  const openLink = async (url: string) => {
    if (await links.openUrl(url)) return;
    toasts.show({ message: `That page didn’t open. Its address is ${url}`, isError: true });
  };
  return (url) => void openLink(url);
}
