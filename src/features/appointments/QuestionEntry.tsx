import { type } from 'arktype';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { createNoteRule } from '../../domain/formRules';
import { addQuestion } from '../../store/appointmentWrites';
import { Button } from '../../ui/Button';
import { FieldMessage } from '../../ui/form/Field';
import { TextBox } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

const schema = type({ text: createNoteRule() });

/** Adds questions one after another. Leaving the screen with unsaved text asks for confirmation. */
export function QuestionEntry({ appointmentId }: { appointmentId: string }): ReactElement {
  const binderStore = useBinderStore();
  const reportWrite = useWriteFeedback();
  const { isLargeText } = useTheme();
  const form = useSheetForm({
    schema,
    defaultValues: { text: '' },
    save: ({ text }) => {
      if (text === '' || reportWrite(addQuestion(binderStore, appointmentId, text))) {
        form.setValue('text', '', { shouldDirty: true });
      }
      // Returning false keeps the screen open for the next question.
      return false;
    },
  });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'text' });

  return (
    <VerticalStack gap="sm" style={styles.container}>
      <HorizontalStack overflow="stack">
        <View style={!isLargeText && styles.inlineInput}>
          <TextBox
            label="New question"
            placeholder="New question"
            value={value}
            onChange={onChange}
            hasError={Boolean(error)}
            returnKeyType="done"
            submitBehavior={value === '' ? 'blurAndSubmit' : 'submit'}
            onSubmitEditing={form.submit}
          />
        </View>
        <Button
          label="Add"
          accessibilityLabel="Add question"
          variant="secondary"
          isCompact
          isDisabled={value === ''}
          onPress={form.submit}
        />
      </HorizontalStack>
      <FieldMessage error={error?.message} />
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.lg },
  inlineInput: { flex: 1 },
});
