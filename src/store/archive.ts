import { BINDER_RECORD_ID } from '../domain/records/binder';
import type { BinderStore } from './BinderStore';
import type { WriteResult } from './writeResult';

export function archiveBinder(binderStore: BinderStore): WriteResult {
  return binderStore.write((writer) => {
    if (binderStore.isArchived) return;
    writer.updateRecord('binder', BINDER_RECORD_ID, { archivedAt: writer.nowMs });
  });
}

/** Records the archived span as an away period, so that its doses never count as missed. */
export function unarchiveBinder(binderStore: BinderStore): WriteResult {
  return binderStore.write((writer) => {
    const { archivedAt } = binderStore.binder;
    if (archivedAt === null) return;
    writer.updateRecord('binder', BINDER_RECORD_ID, { archivedAt: null });
    writer.createRecord('awayPeriod', {
      startsAt: archivedAt,
      endsAt: writer.nowMs,
      reason: 'archived',
      note: '',
    });
  });
}
