import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getWeekdayName } from '../../domain/scheduleAmountText';
import {
  getQuantityKind,
  listQuantityWeekdays,
  type FieldErrors,
} from '../../domain/scheduleDosingParser';
import type { DoseValues, DosingValues } from '../../domain/scheduleDosingValues';
import { IconButton } from '../../ui/Button';
import { DateTimePicker } from '../../ui/form/DateTimeFields';
import { FieldMessage } from '../../ui/form/Field';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { QuantityBox } from './QuantityBox';

interface DoseTimeRowProps {
  dosing: DosingValues;
  dose: DoseValues;
  /** Appended to each control's label, to tell the doses and the changes apart. */
  labelSuffix: string;
  errors: FieldErrors;
  onChange: (dose: DoseValues) => void;
  onRemove?: () => void;
}

function WeekdayQuantities({ dosing, dose, labelSuffix, errors, onChange }: DoseTimeRowProps) {
  return listQuantityWeekdays(dosing).map((weekday) => (
    <VerticalStack key={weekday} gap="xs">
      <HorizontalStack overflow="stack">
        <Text style={styles.weekday}>{getWeekdayName(weekday)}</Text>
        <QuantityBox
          label={`${getWeekdayName(weekday)} amount${labelSuffix}`}
          unit={dosing.unit}
          value={dose.weekdayQuantityTexts[weekday] ?? ''}
          hasError={`quantity.${weekday}` in errors}
          onChange={(text) =>
            onChange({
              ...dose,
              weekdayQuantityTexts: dose.weekdayQuantityTexts.with(weekday, text),
            })
          }
        />
      </HorizontalStack>
      <FieldMessage error={errors[`quantity.${weekday}`]} />
    </VerticalStack>
  ));
}

export function DoseTimeRow(props: DoseTimeRowProps): ReactElement {
  const { dosing, dose, labelSuffix, errors, onChange, onRemove } = props;
  const { isLargeText } = useTheme();
  const quantityKind = getQuantityKind(dosing, dose);
  return (
    <VerticalStack gap="sm">
      <HorizontalStack>
        <HorizontalStack overflow={isLargeText ? 'stack' : 'wrap'} gap="md" style={styles.fill}>
          {dosing.frequency !== 'asNeeded' && (
            <View style={styles.time}>
              <DateTimePicker
                mode="time"
                label={`Time${labelSuffix}`}
                value={dose.time}
                onChange={(time) => onChange({ ...dose, time })}
              />
            </View>
          )}
          {quantityKind === 'fixed' && (
            <QuantityBox
              label={`Amount${labelSuffix}`}
              unit={dosing.unit}
              value={dose.quantityText}
              hasError={'quantity' in errors}
              onChange={(quantityText) => onChange({ ...dose, quantityText })}
            />
          )}
          {quantityKind === 'variable' && <Text color="textSecondary">See instructions</Text>}
        </HorizontalStack>
        {onRemove && (
          <IconButton
            label={`Remove time${labelSuffix}`}
            icon={X}
            color="textSecondary"
            onPress={onRemove}
          />
        )}
      </HorizontalStack>
      <FieldMessage error={errors.time} />
      {quantityKind === 'byWeekday' && <WeekdayQuantities {...props} />}
      <FieldMessage error={errors.quantity} />
    </VerticalStack>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  time: { alignItems: 'flex-start' },
  weekday: { minWidth: '40%' },
});
