import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import type { RouteProps } from '../../components/routes';
import { useDeleteRecord } from '../../components/useDeleteRecord';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import type { RecordFields } from '../../domain/records';
import { getChangedFields } from '../../domain/records/editRecord';
import { formatList } from '../../domain/text';
import { addProfileItem, clearNoKnownAllergies, type ProfileItemType } from '../../store/profile';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { Notice } from '../../ui/Notice';
import { usePlatform } from '../../ui/PlatformContext';
import { Sheet } from '../../ui/Sheet';
import { ITEM_FORMS, type ItemValues } from './profileItemForms';

/** Adds or edits an allergy, a condition or an insurance entry. */
export const ProfileItemSheet = observer(function ProfileItemSheet({
  route,
}: RouteProps<'ProfileItem'>) {
  const { itemType, itemId } = route.params;
  const { noun, schema, fields } = ITEM_FORMS[itemType];
  const titleFieldName = fields[0].name;
  const binderStore = useBinderStore();
  const { haptics } = usePlatform();
  const deleteRecord = useDeleteRecord();
  const reportWrite = useWriteFeedback();
  const [savedTitles, setSavedTitles] = useState<string[]>([]);
  const [defaultValues] = useState<ItemValues>(() => {
    const item = binderStore.findRecordIncludingDeleted(itemType, itemId) as ItemValues | null;
    return Object.fromEntries(fields.map(({ name }) => [name, item?.[name] ?? '']));
  });

  const saveItem = (values: ItemValues) =>
    reportWrite<unknown>(
      itemId
        ? binderStore.write((writer) =>
            writer.updateRecord(itemType, itemId, getChangedFields(defaultValues, values)),
          )
        : addProfileItem(binderStore, itemType, values as RecordFields<ProfileItemType>),
    );
  const form = useSheetForm({ schema, defaultValues, save: saveItem });

  const saveAndContinue = () =>
    void form.handleSubmit((values) => {
      // A second tap is validated with the same values, after the first has emptied the form.
      if (form.getValues(titleFieldName) === '' || !saveItem(values)) return;
      const title = values[titleFieldName] ?? '';
      setSavedTitles([...savedTitles, title]);
      haptics.play('success');
      AccessibilityInfo.announceForAccessibility(`Saved ${title}`);
      form.setFocus(titleFieldName);
      form.reset(defaultValues, { keepFieldsRef: true });
    })();

  const handleReturnKey = (fieldIndex: number) => {
    const nextField = fields[fieldIndex + 1];
    if (nextField) form.setFocus(nextField.name);
    else if (itemId) form.submit();
    else saveAndContinue();
  };

  const deleteItem = (id: string) => {
    if (itemType === 'allergy' && !reportWrite(clearNoKnownAllergies(binderStore))) return;
    if (deleteRecord(itemType, id, `${defaultValues[titleFieldName]} deleted`)) form.close();
  };

  const hasSavedItems = savedTitles.length > 0;
  const isFinished = hasSavedItems && !form.formState.isDirty;
  return (
    <Sheet
      title={`${itemId ? 'Edit' : 'New'} ${noun}`}
      closeLabel={hasSavedItems ? 'Close' : 'Cancel'}
      barRight={
        <TextButton
          label={isFinished ? 'Done' : 'Save'}
          isInBar
          onPress={isFinished ? form.close : form.submit}
        />
      }
    >
      {itemId && <ConflictNotice targetId={itemId} />}
      <Card>
        {fields.map((field, index) => (
          <FormTextField
            key={field.name}
            {...field}
            control={form.control}
            autoFocus={!itemId && index === 0}
            // Autocorrect replaces drug names and member IDs with similar words.
            autoCorrect={false}
            returnKeyType={itemId && index === fields.length - 1 ? 'done' : 'next'}
            submitBehavior="submit"
            onSubmitEditing={() => handleReturnKey(index)}
          />
        ))}
      </Card>
      {itemId ? (
        <DeleteButton label={`Delete ${noun}`} onPress={() => deleteItem(itemId)} />
      ) : (
        <Button
          label="Save and add another"
          icon={Plus}
          variant="secondary"
          onPress={saveAndContinue}
        />
      )}
      {hasSavedItems && (
        <Notice tone="accent" icon={CircleCheck} title="Saved" message={formatList(savedTitles)} />
      )}
    </Sheet>
  );
});
