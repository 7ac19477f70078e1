import type { Type } from 'arktype';
import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import type { RecordFields } from '../../domain/records';
import { getChangedFields } from '../../domain/records/editRecord';
import { updateProfile } from '../../store/profile';
import { useSheetForm, type SheetForm } from '../../ui/form/useSheetForm';

type ProfileFields = RecordFields<'profile'>;

/** A form for the profile fields that `schema` names. It saves only those that the user changed. */
export function useProfileForm<Schema extends Type<object>>(
  schema: Schema,
  selectValues: (profile: ProfileFields) => Schema['inferIn'] & Partial<ProfileFields>,
): SheetForm<Schema> {
  const binderStore = useBinderStore();
  const reportWrite = useWriteFeedback();
  const [defaultValues] = useState(() => selectValues(binderStore.profile));
  return useSheetForm({
    schema,
    defaultValues,
    save: (values) =>
      reportWrite(updateProfile(binderStore, getChangedFields(defaultValues, values))),
  });
}
