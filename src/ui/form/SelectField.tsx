import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';

import { Icon } from '../Icon';
import type { Option } from '../options';
import { usePlatform } from '../PlatformContext';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { SPACING } from '../tokens';
import type { FieldProps } from './Field';
import { InlineField } from './InlineField';

interface PickerFieldProps extends FieldProps {
  valueLabel: string;
  onPress: () => void;
}

/** Shows the current value and opens a chooser. */
export function PickerField({ valueLabel, onPress, ...field }: PickerFieldProps): ReactElement {
  return (
    <InlineField {...field}>
      <Pressable
        label={`${field.label}: ${valueLabel}`}
        onPress={onPress}
        style={{ flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs }}
      >
        <Text variant="bodyStrong" color="accent">
          {valueLabel}
        </Text>
        <Icon icon={ChevronsUpDown} color="accent" size={16} isScalable />
      </Pressable>
    </InlineField>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice made in the system action sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactElement {
  const { dialogs } = usePlatform();
  const chooseOption = async () => {
    const actions = options.map(({ label }, index) => ({ label, value: String(index) }));
    const chosenIndex = await dialogs.showActionSheet({
      title: field.label,
      actions,
      cancelLabel: 'Cancel',
    });
    const option = chosenIndex === null ? undefined : options[Number(chosenIndex)];
    if (option) onChange(option.value);
  };
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Choose';
  return <PickerField {...field} valueLabel={valueLabel} onPress={() => void chooseOption()} />;
}
