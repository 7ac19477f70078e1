import { archiveBinder, unarchiveBinder } from '../store/archive';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore } from './BinderContext';
import { requestConfirmation } from './requestConfirmation';
import { useWriteFeedback } from './useWriteFeedback';

/** Returns a function that asks for confirmation, then archives or unarchives the binder. */
export function useArchiveToggle(): () => Promise<void> {
  const binderStore = useBinderStore();
  const { dialogs, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();

  return async () => {
    const { isArchived, binder } = binderStore;
    const label = isArchived ? 'Unarchive' : 'Archive';
    const isConfirmed = await requestConfirmation(dialogs, {
      title: `${label} ${binder.name}’s binder?`,
      message: isArchived
        ? 'The circle can make changes again, and dose and refill reminders start again.'
        : 'It becomes read-only for everyone, and reminders stop on each iPhone when it next syncs. You can still read and print everything, and unarchive it at any time.',
      confirmLabel: label,
    });
    if (!isConfirmed) return;
    if (reportWrite(isArchived ? unarchiveBinder(binderStore) : archiveBinder(binderStore))) {
      toasts.show({ message: isArchived ? 'Binder unarchived' : 'Binder archived' });
    }
  };
}
