import { BINDER_RECORD_ID, PROFILE_RECORD_ID } from '../domain/records/binder';
import { EMPTY_PROFILE_FIELDS } from '../domain/records/profile';
import type { BinderStore } from './BinderStore';
import type { Store } from './Store';
import { captureWriteResult, requireSaved, type WriteResult } from './writeResult';

export interface NewBinder {
  name: string;
  fullName: string;
  ownerDisplayName: string;
  timeZone: string;
}

export function createBinder(store: Store, newBinder: NewBinder): WriteResult<BinderStore> {
  if (store.isBinderLimitReached) return { kind: 'limitReached', limit: 'binders' };
  const { name, fullName, ownerDisplayName, timeZone } = newBinder;
  const memberId = store.generateId();

  return captureWriteResult(() =>
    store.database.runTransaction(() => {
      const binderStore = store.addBinder(store.generateId(), store.accountName, {
        role: 'owner',
        memberId,
      });
      const result = binderStore.write((writer) => {
        writer.createRecord(
          'binder',
          {
            name,
            timeZone,
            photoId: null,
            ownerMemberId: memberId,
            entitlement: null,
            archivedAt: null,
          },
          BINDER_RECORD_ID,
        );
        writer.createRecord('profile', { ...EMPTY_PROFILE_FIELDS, fullName }, PROFILE_RECORD_ID);
        writer.createRecord(
          'member',
          {
            displayName: ownerDisplayName,
            role: 'owner',
            isCaredFor: false,
            status: 'active',
            participantId: null,
            userRecordName: store.accountName,
          },
          memberId,
        );
      });
      requireSaved(result);
      return binderStore;
    }),
  );
}
