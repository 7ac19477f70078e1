import type { ReactElement } from 'react';

import { Chip } from '../Chip';
import type { Option } from '../options';
import { HorizontalStack } from '../Stack';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few options that are all visible. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <HorizontalStack overflow="wrap" role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            role="radio"
            isChecked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </HorizontalStack>
    </Field>
  );
}
