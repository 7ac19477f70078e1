import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { EmptyState } from '../../ui/EmptyState';
import type { LogSearch } from './useLogSearch';

interface LogEmptyStateProps {
  searchStatus: LogSearch['status'];
  onAddEntry: () => void;
  onClearFilter: () => void;
}

export const LogEmptyState = observer(function LogEmptyState({
  searchStatus,
  onAddEntry,
  onClearFilter,
}: LogEmptyStateProps) {
  const { canEdit } = useBinderStore();
  if (searchStatus === 'inactive') {
    return (
      <EmptyState
        icon={NotebookPen}
        tone="violet"
        title="No notes yet"
        message={
          canEdit
            ? 'A line or two about the day keeps everyone up to date.'
            : 'Notes from the family will show here.'
        }
        action={
          canEdit ? { label: 'Log a note', icon: PencilLine, onPress: onAddEntry } : undefined
        }
      />
    );
  }
  const hasFailed = searchStatus === 'failed';
  return (
    <EmptyState
      icon={Search}
      tone="violet"
      title={hasFailed ? 'The search didn’t finish' : 'No matching notes'}
      message={hasFailed ? 'Please try it again.' : 'Try fewer words, or another flag.'}
      action={{ label: 'Show all notes', variant: 'secondary', onPress: onClearFilter }}
    />
  );
});
