import { arktypeResolver } from '@hookform/resolvers/arktype';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Type } from 'arktype';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { getErrorMessage } from '../errorMessage';
import { usePlatform } from '../PlatformContext';

interface SheetFormOptions<Schema extends Type<object>> {
  schema: Schema;
  defaultValues: Schema['inferIn'];
  /** Returns true when the values were saved, and false to keep the sheet open. */
  save: (values: Schema['infer']) => boolean | Promise<boolean>;
  /** Defaults to closing the sheet. */
  onSaved?: () => void;
  /** True when unsaved state is held outside the form's values. */
  hasOtherChanges?: boolean;
}

export interface SheetControls {
  isSaving: boolean;
  submit: () => void;
  /** Closes without asking about unsaved changes, as after a deletion. */
  close: () => void;
}

export type SheetForm<Schema extends Type<object>> = SheetControls &
  UseFormReturn<Schema['inferIn'] & FieldValues, unknown, Schema['infer']>;

/** Form state for a `FormSheet`: validates, saves once, and asks before discarding changes. */
export function useSheetForm<Schema extends Type<object>>({
  schema,
  defaultValues,
  save,
  onSaved,
  hasOtherChanges = false,
}: SheetFormOptions<Schema>): SheetForm<Schema> {
  type Input = Schema['inferIn'] & FieldValues;
  const navigation = useNavigation();
  const { dialogs, haptics, toasts } = usePlatform();
  const phase = useRef<'editing' | 'saving' | 'finished'>('editing');
  const hasReportedInvalid = useRef(false);
  const form = useForm<Input, unknown, Schema['infer']>({
    resolver: arktypeResolver<FieldValues, unknown, unknown>(schema) as Resolver<
      Input,
      unknown,
      Schema['infer']
    >,
    defaultValues: defaultValues as DefaultValues<Input>,
  });

  // The previous screen's toast would cover this form's footer.
  useEffect(() => toasts.hide(), [toasts]);

  const confirmDiscard = async () => {
    const choice = await dialogs.showActionSheet({
      title: 'Discard your changes?',
      actions: [{ value: 'discard', label: 'Discard changes', isDestructive: true }],
      cancelLabel: 'Keep editing',
    });
    return choice === 'discard';
  };

  usePreventRemove(form.formState.isDirty || hasOtherChanges, ({ data }) => {
    if (phase.current === 'finished') navigation.dispatch(data.action);
    else
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  const close = () => {
    phase.current = 'finished';
    // The user can close the sheet during a save, and `goBack` would then pop the screen below.
    if (navigation.isFocused()) navigation.goBack();
  };

  const saveValues = async (values: Schema['infer']) => {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    // The toast about an earlier attempt would contradict this save.
    if (hasReportedInvalid.current) toasts.hide();
    let isSaved = false;
    try {
      isSaved = await save(values);
    } catch (error) {
      console.error(error);
      toasts.show({ message: getErrorMessage(error), isError: true });
    }
    phase.current = isSaved ? 'finished' : 'editing';
    if (isSaved) (onSaved ?? close)();
  };

  const reportInvalid = () => {
    hasReportedInvalid.current = true;
    haptics.play('warning');
    toasts.show({ message: 'Not saved yet. Check the note in red.', isError: true });
  };

  return {
    ...form,
    isSaving: form.formState.isSubmitting,
    submit: () => void form.handleSubmit(saveValues, reportInvalid)(),
    close,
  };
}
