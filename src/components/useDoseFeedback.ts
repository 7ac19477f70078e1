import { formatAlreadyGiven } from '../domain/doseText';
import type { DoseEvent } from '../domain/records';
import { formatCount } from '../domain/text';
import type { BinderStore } from '../store/BinderStore';
import { undoDoses, type RecordDoseResult } from '../store/doseWrites';
import { getQuantityOnHand } from '../store/inventory';
import type { WriteResult } from '../store/writeResult';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { useAppNavigation } from './routes';
import { useWriteFeedback } from './useWriteFeedback';

function getMedicationName(binderStore: BinderStore, { medicationId }: DoseEvent): string {
  return binderStore.findRecordIncludingDeleted('medication', medicationId)?.name ?? 'Dose';
}

function isQuantityExhausted(binderStore: BinderStore, event: DoseEvent): boolean {
  const medication = binderStore.findRecord('medication', event.medicationId);
  if (!medication || event.status !== 'given') return false;
  return getQuantityOnHand(binderStore, medication)?.quantityThousandths === 0;
}

export function toRecordDoseResults(
  result: WriteResult<DoseEvent>,
): WriteResult<RecordDoseResult[]> {
  if (result.kind !== 'saved') return result;
  return { kind: 'saved', value: [{ kind: 'recorded', doseEvent: result.value }] };
}

/** Returns a function that announces recorded doses and returns whether the write was saved. */
export function useDoseFeedback(): (result: WriteResult<RecordDoseResult[]>) => boolean {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const { haptics, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();

  const showRecordedToast = (events: DoseEvent[], firstEvent: DoseEvent) => {
    const subject =
      events.length > 1
        ? formatCount(events.length, 'dose')
        : getMedicationName(binderStore, firstEvent);
    const message = `${subject} recorded as ${firstEvent.status}.`;
    const exhaustedEvent = events.find((event) => isQuantityExhausted(binderStore, event));
    haptics.play('success');
    if (!exhaustedEvent) {
      const undoEvents = () =>
        reportWrite(
          undoDoses(
            binderStore,
            events.map(({ id }) => id),
          ),
        );
      toasts.show({ message, action: { label: 'Undo', onPress: undoEvents } });
      return;
    }
    const openCountForm = () =>
      navigation.navigate('InventoryForm', {
        binderId: binderStore.binderId,
        medicationId: exhaustedEvent.medicationId,
        kind: 'count',
      });
    toasts.show({
      message: `${message} The count for ${getMedicationName(binderStore, exhaustedEvent)} is at 0.`,
      action: { label: 'Recount', onPress: openCountForm },
    });
  };

  const showEarlierOutcome = (outcome: DoseEvent) => {
    const name = binderStore.getMemberName(outcome.givenBy);
    const outcomeText =
      outcome.status === 'given'
        ? formatAlreadyGiven(outcome, name, display)
        : `Already skipped by ${name}`;
    haptics.play('warning');
    toasts.show({ message: `${getMedicationName(binderStore, outcome)}: ${outcomeText}.` });
  };

  return (result) => {
    if (!reportWrite(result)) return false;
    const earlierOutcome = result.value.find(({ kind }) => kind !== 'recorded')?.doseEvent;
    const events = result.value.map(({ doseEvent }) => doseEvent);
    if (earlierOutcome) showEarlierOutcome(earlierOutcome);
    else if (events[0]) showRecordedToast(events, events[0]);
    return true;
  };
}
