import type { NoticeText } from '../../components/syncText';
import { usePlatform } from '../../ui/PlatformContext';

/** Uses an alert, which stays until dismissed, so that a failed access change is noticed. */
export function useFailureAlert(): (text: NoticeText) => void {
  const { dialogs, haptics } = usePlatform();
  return (text) => {
    haptics.play('warning');
    void dialogs.showAlert({ ...text, actions: [], cancelLabel: 'OK' });
  };
}
