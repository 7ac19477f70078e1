import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { BINDER_RECORD_ID } from '../../domain/records/binder';
import { LinkRow } from '../../ui/LinkRow';
import { usePlatform } from '../../ui/PlatformContext';

export const ArchiveRow = observer(function ArchiveRow() {
  const binderStore = useBinderStore();
  const { dialogs, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { isArchived, binder } = binderStore;
  const label = isArchived ? 'Unarchive' : 'Archive';

  const toggleArchived = async () => {
    const choice = await dialogs.showAlert({
      title: `${label} ${binder.name}’s binder?`,
      message: isArchived
        ? 'The circle can make changes again, and dose and refill reminders start again.'
        : 'It becomes read-only for everyone, and reminders stop on each iPhone when it next syncs. You can still read and print everything, and unarchive it at any time.',
      actions: [{ value: 'confirm', label }],
      cancelLabel: 'Cancel',
    });
    if (choice === null) return;
    const result = binderStore.write((writer) =>
      writer.updateRecord('binder', BINDER_RECORD_ID, {
        archivedAt: isArchived ? null : writer.nowMs,
      }),
    );
    if (reportWrite(result)) {
      toasts.show({ message: isArchived ? 'Binder unarchived' : 'Binder archived' });
    }
  };

  return (
    <LinkRow
      title={`${label} binder`}
      subtitle={
        isArchived ? 'Allow changes and reminders again' : 'Keep everything, stop reminders'
      }
      icon={isArchived ? ArchiveRestore : Archive}
      tone="violet"
      onPress={() => void toggleArchived()}
    />
  );
});
