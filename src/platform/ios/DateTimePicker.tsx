import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../views';

/** Any date serves `time` mode. The native view ignores an instant of 0, so it is not 1970. */
const TIME_MODE_DATE = '2001-01-01';

function createUtcDate(date: string, time: string): Date {
  return new Date(`${date}T${time}:00Z`);
}

/**
 * UIDatePicker displays the nearest bound in place of a date that is out of range, so the range
 * always includes `value`. That also keeps the minimum before the maximum, as the library requires.
 */
function createDateRange({ value, minimumDate, maximumDate }: DateTimePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  const firstDate = minimumDate && value < minimumDate ? value : minimumDate;
  const lastDate = maximumDate && value > maximumDate ? value : maximumDate;
  return {
    minimumDate: firstDate ? createUtcDate(firstDate, '00:00') : undefined,
    maximumDate: lastDate ? createUtcDate(lastDate, '23:59') : undefined,
  };
}

/** The picker runs in UTC, which has no skipped or repeated times, so values stay zone-free. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { label, mode, value, onChange, minimumDate, maximumDate, accentColor } = props;
  const isDateMode = mode === 'date';
  return (
    <NativeDateTimePicker
      // The native view applies a new date before new bounds, so the old bounds would clamp it.
      key={`${minimumDate}/${maximumDate}`}
      accessibilityLabel={label}
      accentColor={accentColor}
      display="compact"
      mode={mode}
      timeZoneName="UTC"
      value={isDateMode ? createUtcDate(value, '12:00') : createUtcDate(TIME_MODE_DATE, value)}
      {...(isDateMode && createDateRange(props))}
      onValueChange={(_event, date) => {
        const timestamp = date.toISOString();
        onChange(isDateMode ? timestamp.slice(0, 10) : timestamp.slice(11, 16));
      }}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { minHeight: 44 } });
