import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { AppointmentDraft } from '../../domain/appointmentDraft';
import { IconButton, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FormTextField } from '../../ui/form/TextField';
import { Section } from '../../ui/Section';
import { HorizontalStack } from '../../ui/Stack';
import { SPACING } from '../../ui/tokens';

export function QuestionFields({ control }: { control: Control<AppointmentDraft> }): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'questions' });
  return (
    <Section title="Questions to ask">
      <Card style={styles.card}>
        {fields.map(({ id }, index) => (
          <HorizontalStack key={id} gap="xs" style={styles.question}>
            <View style={styles.input}>
              <FormTextField
                control={control}
                name={`questions.${index}.text`}
                label={`Question ${index + 1}`}
                multiline
              />
            </View>
            <IconButton
              label={`Remove question ${index + 1}`}
              icon={X}
              color="textSecondary"
              onPress={() => remove(index)}
            />
          </HorizontalStack>
        ))}
        <TextButton
          label="Add a question"
          icon={Plus}
          onPress={() =>
            append({ questionId: null, text: '' }, { focusName: `questions.${fields.length}.text` })
          }
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.xs, paddingVertical: SPACING.sm },
  question: { alignSelf: 'stretch', marginRight: -SPACING.sm, paddingTop: SPACING.sm },
  input: { flex: 1 },
});
