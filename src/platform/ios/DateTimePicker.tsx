import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../views';

/** Any date serves `time` mode. The native view ignores an instant of 0, so it is not 1970. */
const TIME_MODE_DATE = '2001-01-01';

function createUtcDate(date: string, time: string): Date {
  return new Date(`${date}T${time}:00Z`);
}

/** The picker runs in UTC, which has no skipped or repeated times, so values stay zone-free. */
export function DateTimePicker({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  accentColor,
}: DateTimePickerProps): ReactElement {
  const isDateMode = mode === 'date';
  // The library throws when the minimum is after the maximum.
  const hasMinimum = isDateMode && minimumDate && !(maximumDate && minimumDate > maximumDate);
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      accentColor={accentColor}
      display="compact"
      mode={mode}
      timeZoneName="UTC"
      value={isDateMode ? createUtcDate(value, '12:00') : createUtcDate(TIME_MODE_DATE, value)}
      minimumDate={hasMinimum ? createUtcDate(minimumDate, '00:00') : undefined}
      maximumDate={isDateMode && maximumDate ? createUtcDate(maximumDate, '23:59') : undefined}
      onValueChange={(_event, date) => {
        const timestamp = date.toISOString();
        onChange(isDateMode ? timestamp.slice(0, 10) : timestamp.slice(11, 16));
      }}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { minHeight: 44 } });
