import { useState, type ComponentProps, type ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import { useTextStyle } from '../Text';
import { useTheme } from '../theme';
import { RADII, SPACING } from '../tokens';
import { Field, type FieldProps } from './Field';

type InputProps = Pick<
  ComponentProps<typeof TextInput>,
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'autoFocus'
  | 'clearButtonMode'
  | 'keyboardType'
  | 'multiline'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'returnKeyType'
  | 'submitBehavior'
  | 'textContentType'
>;

interface ValueProps extends Pick<ComponentProps<typeof TextInput>, 'ref'> {
  value: string;
  onChange: (value: string) => void;
}

interface TextBoxProps extends InputProps, ValueProps {
  label: string;
  accessibilityHint?: string;
  hasError?: boolean;
}

/** An input without a visible label, for search and inline entry. */
export function TextBox({ label, hasError, onChange, ...props }: TextBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = useTextStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.controlBorder;
  return (
    <TextInput
      {...props}
      aria-label={label}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        { fontFamily, fontSize, color: colors.text, backgroundColor: colors.surface },
        { borderColor: hasError ? colors.danger : validBorderColor },
      ]}
    />
  );
}

export function TextField({
  hint,
  error,
  ...props
}: FieldProps & InputProps & ValueProps): ReactElement {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <TextBox {...props} accessibilityHint={error ?? hint} hasError={Boolean(error)} />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, InputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField {...props} ref={ref} value={value} onChange={onChange} error={error?.message} />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, padding: SPACING.md, borderWidth: 1, borderRadius: RADII.field },
  // iOS does not scroll a growing field clear of the keyboard.
  multiline: { minHeight: 104, maxHeight: 180 },
});
