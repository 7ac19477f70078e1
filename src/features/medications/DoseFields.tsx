import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_DOSE_TIMES_PER_DAY } from '../../domain/limits';
import type { FieldErrors } from '../../domain/scheduleDosingParser';
import { addDoseTime, listUsedDoses, type DosingValues } from '../../domain/scheduleDosingValues';
import { selectFieldErrors } from '../../domain/scheduleDraft';
import { TextButton } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { DoseTimeRow } from './DoseTimeRow';

export interface DosingFieldsProps {
  dosing: DosingValues;
  errors: FieldErrors;
  onChange: (dosing: DosingValues) => void;
  /** Appended to the labels of a later change's controls, such as `, change 2`. */
  labelSuffix?: string;
}

export function DoseFields({
  dosing,
  errors,
  onChange,
  labelSuffix = '',
}: DosingFieldsProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const doses = listUsedDoses(dosing);
  const isAsNeeded = dosing.frequency === 'asNeeded';
  const isFull = doses.length >= MAX_DOSE_TIMES_PER_DAY;
  const removeDose = (index: number) =>
    onChange({ ...dosing, doses: doses.filter((_, otherIndex) => otherIndex !== index) });
  return (
    <Field
      label={isAsNeeded ? 'Each dose' : 'Time and amount'}
      hint={isFull ? `A day can have up to ${MAX_DOSE_TIMES_PER_DAY} times.` : undefined}
    >
      <VerticalStack gap={isLargeText ? 'lg' : 'sm'}>
        {doses.map((dose, index) => (
          <Fragment key={index}>
            {isLargeText && index > 0 && (
              <View style={{ height: 1, backgroundColor: colors.separator }} />
            )}
            <DoseTimeRow
              dosing={dosing}
              dose={dose}
              labelSuffix={`${doses.length > 1 ? ` ${index + 1}` : ''}${labelSuffix}`}
              errors={selectFieldErrors(errors, `doses.${index}`)}
              onChange={(changed) =>
                onChange({ ...dosing, doses: dosing.doses.with(index, changed) })
              }
              onRemove={doses.length > 1 ? () => removeDose(index) : undefined}
            />
          </Fragment>
        ))}
      </VerticalStack>
      {!isAsNeeded && !isFull && (
        <HorizontalStack>
          <TextButton
            label="Add a time"
            accessibilityLabel={`Add a time${labelSuffix}`}
            icon={Plus}
            onPress={() => onChange(addDoseTime(dosing))}
          />
        </HorizontalStack>
      )}
    </Field>
  );
}
