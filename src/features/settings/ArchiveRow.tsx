import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useArchiveToggle } from '../../components/useArchiveToggle';
import { LinkRow } from '../../ui/LinkRow';

export const ArchiveRow = observer(function ArchiveRow() {
  const { isArchived } = useBinderStore();
  const toggleArchived = useArchiveToggle();
  return (
    <LinkRow
      title={isArchived ? 'Unarchive binder' : 'Archive binder'}
      subtitle={
        isArchived ? 'Allow changes and reminders again' : 'Keep everything, stop reminders'
      }
      icon={isArchived ? ArchiveRestore : Archive}
      tone="violet"
      onPress={() => void toggleArchived()}
    />
  );
});
