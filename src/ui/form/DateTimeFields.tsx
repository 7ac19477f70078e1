import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../platform/views';
import { IconButton, TextButton } from '../Button';
import { usePlatform } from '../PlatformContext';
import { useTheme } from '../theme';
import type { FieldProps } from './Field';
import { InlineField } from './InlineField';

type DateBounds = Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

interface ValueProps<Value> extends FieldProps {
  value: Value;
  onChange: (value: Value) => void;
}

/** The system picker without a visible label. */
export function DateTimePicker(props: Omit<DateTimePickerProps, 'accentColor'>): ReactElement {
  const { views } = usePlatform();
  const { colors } = useTheme();
  return <views.DateTimePicker {...props} accentColor={colors.accent} />;
}

export function DateField({
  hint,
  error,
  ...picker
}: ValueProps<string> & DateBounds): ReactElement {
  return (
    <InlineField label={picker.label} hint={hint} error={error}>
      <DateTimePicker mode="date" {...picker} />
    </InlineField>
  );
}

interface OptionalDateFieldProps extends ValueProps<string | null>, DateBounds {
  /** The date that the picker starts from when the user adds one. */
  initialDate: string;
}

export function OptionalDateField({
  hint,
  error,
  value,
  initialDate,
  ...picker
}: OptionalDateFieldProps): ReactElement {
  const { label, onChange } = picker;
  return (
    <InlineField label={label} hint={hint} error={error}>
      {value === null ? (
        <TextButton
          label="Add"
          accessibilityLabel={`Add: ${label}`}
          onPress={() => onChange(initialDate)}
        />
      ) : (
        <>
          <DateTimePicker mode="date" value={value} {...picker} />
          <IconButton
            label={`Remove: ${label}`}
            icon={X}
            color="textSecondary"
            onPress={() => onChange(null)}
          />
        </>
      )}
    </InlineField>
  );
}

export function DateTimeField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...field
}: ValueProps<{ date: string; time: string }> & DateBounds): ReactElement {
  return (
    <InlineField {...field}>
      <DateTimePicker
        mode="date"
        label={`${field.label}, date`}
        value={value.date}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={(date) => onChange({ ...value, date })}
      />
      <DateTimePicker
        mode="time"
        label={`${field.label}, time`}
        value={value.time}
        onChange={(time) => onChange({ ...value, time })}
      />
    </InlineField>
  );
}
