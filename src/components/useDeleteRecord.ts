import type { RecordType } from '../domain/records';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore } from './BinderContext';
import { useWriteFeedback } from './useWriteFeedback';

/**
 * Returns a function that deletes a record, shows `message` with Undo, and returns whether it was
 * deleted. A record's children (pages, questions, dose events) are reached only through it and
 * are left unchanged, so restoring it restores them.
 */
export function useDeleteRecord(): (type: RecordType, id: string, message: string) => boolean {
  const binderStore = useBinderStore();
  const { toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  return (type, id, message) => {
    if (!reportWrite(binderStore.write((writer) => writer.deleteRecord(type, id)))) return false;
    const restoreRecord = () =>
      reportWrite(binderStore.write((writer) => writer.restoreRecord(type, id)));
    toasts.show({ message, action: { label: 'Undo', onPress: restoreRecord } });
    return true;
  };
}
