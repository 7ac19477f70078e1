import type { RecordFields } from '../domain/records';
import { PROFILE_RECORD_ID } from '../domain/records/binder';
import type { BinderStore } from './BinderStore';
import type { RecordWriter } from './RecordWriter';
import type { WriteResult } from './writeResult';

export type ProfileItemType = 'allergy' | 'condition' | 'insurance';

export function updateProfile(
  binderStore: BinderStore,
  fields: Partial<RecordFields<'profile'>>,
): WriteResult<unknown> {
  return binderStore.write((writer) => writer.updateRecord('profile', PROFILE_RECORD_ID, fields));
}

export function markProfileReviewed(binderStore: BinderStore): WriteResult<unknown> {
  return updateProfile(binderStore, { reviewedAt: binderStore.store.clock.getNow() });
}

function resetNoKnownAllergies(binderStore: BinderStore, writer: RecordWriter): void {
  if (!binderStore.profile.hasNoKnownAllergies) return;
  writer.updateRecord('profile', PROFILE_RECORD_ID, { hasNoKnownAllergies: false });
}

/** An allergy resets `hasNoKnownAllergies`, so deleting it later leaves "not recorded". */
export function addProfileItem<Type extends ProfileItemType>(
  binderStore: BinderStore,
  type: Type,
  fields: RecordFields<Type>,
): WriteResult {
  return binderStore.write((writer) => {
    writer.createRecord(type, fields);
    if (type === 'allergy') resetNoKnownAllergies(binderStore, writer);
  });
}

/** Call before deleting an allergy: a sync or a restore can leave one beside an older statement. */
export function clearNoKnownAllergies(binderStore: BinderStore): WriteResult {
  return binderStore.write((writer) => resetNoKnownAllergies(binderStore, writer));
}
