import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { requestConfirmation } from '../../components/requestConfirmation';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { restoreDeletedItem, type RestorableRecord } from '../../store/deletedItems';
import { usePlatform } from '../../ui/PlatformContext';
import { describeMedicationRestore, formatItemTitle } from './deletedItemText';

/** Returns a function that restores a record. A medication asks first: its doses come back too. */
export function useRestoreItem(): (record: RestorableRecord) => Promise<void> {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { dialogs, haptics, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();

  return async (record) => {
    const title = formatItemTitle(binderStore, record);
    if (record.type === 'medication') {
      const isConfirmed = await requestConfirmation(dialogs, {
        title: `Restore ${title}?`,
        message: describeMedicationRestore(binderStore, record, display),
        confirmLabel: 'Restore',
      });
      if (!isConfirmed) return;
    }
    const replacesStatement = record.type === 'allergy' && binderStore.profile.hasNoKnownAllergies;
    const result = restoreDeletedItem(binderStore, record);
    if (!reportWrite(result)) return;

    const sentences = [
      record.type === 'logEntry' ? 'Note restored.' : `Restored “${title}”.`,
      replacesStatement && 'It replaces “No known allergies”.',
      result.value.isRemovedFromPacket && 'Packet is off for it because the packet is full.',
    ];
    haptics.play('success');
    toasts.show({ message: sentences.filter(Boolean).join(' ') });
  };
}
