import type { FieldTextContext } from '../domain/fieldText';
import { getLocalDateTime } from '../domain/time';
import type { TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';

export function createFieldTextContext(
  binderStore: BinderStore,
  display: TimeDisplay,
): FieldTextContext {
  return {
    display,
    now: getLocalDateTime(binderStore.store.clock.getNow(), display.timeZone),
    getMemberName: (memberId) => binderStore.getMemberName(memberId),
    getContactName: (contactId) =>
      binderStore.findRecordIncludingDeleted('contact', contactId)?.name ?? 'A deleted contact',
  };
}
