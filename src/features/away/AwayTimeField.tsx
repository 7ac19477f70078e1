import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { useTimeDisplay } from '../../components/BinderContext';
import { DateTimeField } from '../../ui/form/DateTimeFields';
import type { AwayForm } from './useAwayForm';

interface AwayTimeFieldProps {
  form: AwayForm;
  name: 'start' | 'end';
  label: string;
}

/** Renders nothing for the end of an open stay. */
export function AwayTimeField({ form, name, label }: AwayTimeFieldProps): ReactElement | null {
  const { today } = useTimeDisplay();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  if (value === null) return null;
  return (
    <DateTimeField
      label={label}
      value={value}
      maximumDate={today}
      error={error?.message}
      onChange={onChange}
    />
  );
}
