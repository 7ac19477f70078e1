import { useBinderStore } from '../../components/BinderContext';
import { useShareText } from '../../components/useShareText';
import { formatInvitationMessage } from '../../domain/member';
import { usePlatform } from '../../ui/PlatformContext';

/** Returns a function that opens the system share sheet with a member's invitation. */
export function useShareInvitation(): (memberName: string, url: string) => Promise<void> {
  const binderStore = useBinderStore();
  const { toasts } = usePlatform();
  const shareText = useShareText();
  return async (memberName, url) => {
    const { name: binderName, ownerMemberId } = binderStore.binder;
    const ownerName = binderStore.getMemberName(ownerMemberId);
    const message = formatInvitationMessage({ binderName, ownerName, memberName }, url);
    if ((await shareText(message)) === 'canceled') {
      toasts.show({ message: `Not sent. Tap ${memberName} when you’re ready to send it.` });
    }
  };
}
