import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { useCardStyle } from '../Card';
import { VerticalStack } from '../Stack';
import { useTextStyle } from '../Text';
import { useTheme } from '../theme';
import { RADII, SPACING } from '../tokens';
import { FieldMessage } from './Field';

interface NoteCardFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  placeholder: string;
  autoFocus?: boolean;
}

/** The main text area of a sheet, drawn as a card. The sheet's title is its visible label. */
export function NoteCardField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...inputProps
}: NoteCardFieldProps<Values, Output>): ReactElement {
  const { colors, colorScheme } = useTheme();
  const cardStyle = useCardStyle();
  const textStyle = useTextStyle('body');
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <VerticalStack gap="sm">
      <View style={[cardStyle, styles.card]}>
        <TextInput
          {...inputProps}
          ref={ref}
          multiline
          aria-label={label}
          accessibilityHint={error?.message}
          value={value}
          onChangeText={onChange}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={[
            textStyle,
            styles.input,
            { color: colors.text, borderColor: error ? colors.danger : colors.surface },
          ]}
        />
      </View>
      <FieldMessage label={label} error={error?.message} />
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  // Beyond maxHeight the input scrolls by itself, which keeps the caret above the keyboard.
  input: {
    minHeight: 120,
    maxHeight: 240,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
