import type { NoticeText } from '../../components/syncText';
import { usePlatform } from '../../ui/PlatformContext';

/** An alert outlasts a toast, and a failed change of access must not go unnoticed. */
export function useFailureAlert(): (text: NoticeText) => void {
  const { dialogs, haptics } = usePlatform();
  return (text) => {
    haptics.play('warning');
    void dialogs.showAlert({ ...text, actions: [], cancelLabel: 'OK' });
  };
}
