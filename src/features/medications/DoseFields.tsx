import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import { MAX_DOSE_TIMES_PER_DAY } from '../../domain/limits';
import { getPluralUnit } from '../../domain/quantity';
import { DOSE_UNITS, type DoseQuantity } from '../../domain/records/medication';
import {
  getQuantityKind,
  listQuantityKinds,
  type FieldErrors,
} from '../../domain/scheduleDosingParser';
import {
  addDoseTime,
  listUsedDoses,
  setQuantityKind,
  setUnit,
  type DosingValues,
} from '../../domain/scheduleDosingValues';
import { selectErrors } from '../../domain/scheduleDraft';
import { formatShortTime } from '../../domain/timeFormat';
import { TextButton } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { SelectField } from '../../ui/form/SelectField';
import { HorizontalStack, VerticalStack } from '../../ui/Stack';
import { DoseTimeRow } from './DoseTimeRow';

export interface DosingFieldsProps {
  dosing: DosingValues;
  errors: FieldErrors;
  onChange: (dosing: DosingValues) => void;
  /** Appended to the labels of a later change's controls, such as `, change 2`. */
  labelSuffix?: string;
}

const QUANTITY_KIND_LABELS = {
  fixed: 'Is fixed',
  byWeekday: 'Differs by weekday',
  variable: 'Varies each time',
};
const UNIT_OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: getPluralUnit(unit) }));

export function DoseFields({
  dosing,
  errors,
  onChange,
  labelSuffix = '',
}: DosingFieldsProps): ReactElement {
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
      <VerticalStack gap="sm">
        {doses.map((dose, index) => (
          <DoseTimeRow
            key={index}
            dosing={dosing}
            dose={dose}
            labelSuffix={`${doses.length > 1 ? ` ${index + 1}` : ''}${labelSuffix}`}
            errors={selectErrors(errors, `doses.${index}`)}
            onChange={(changed) =>
              onChange({ ...dosing, doses: dosing.doses.with(index, changed) })
            }
            onRemove={doses.length > 1 ? () => removeDose(index) : undefined}
          />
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

export function QuantityOptionFields({ dosing, onChange }: DosingFieldsProps): ReactElement {
  const display = useTimeDisplay();
  const [isPerTimeChosen, setIsPerTimeChosen] = useState(false);
  const doses = listUsedDoses(dosing);
  const usedKinds = doses.map((dose) => getQuantityKind(dosing, dose));
  const isPerTime = doses.length > 1 && (isPerTimeChosen || new Set(usedKinds).size > 1);
  const options = [...new Set([...listQuantityKinds(dosing.frequency), ...usedKinds])].map(
    (kind) => ({ value: kind, label: QUANTITY_KIND_LABELS[kind] }),
  );
  const perTimeOptions =
    doses.length > 1 ? [{ value: 'perTime' as const, label: 'Depends on the time' }] : [];
  return (
    <VerticalStack gap="xs">
      <SelectField
        label="Measured in"
        options={UNIT_OPTIONS}
        value={dosing.unit}
        onChange={(unit) => onChange(setUnit(dosing, unit))}
      />
      <SelectField<DoseQuantity['kind'] | 'perTime' | undefined>
        label="The amount"
        hint={usedKinds.includes('byWeekday') ? 'Enter 0 for a day with no dose.' : undefined}
        options={[...options, ...perTimeOptions]}
        value={isPerTime ? 'perTime' : usedKinds[0]}
        onChange={(kind) => {
          setIsPerTimeChosen(kind === 'perTime');
          if (kind && kind !== 'perTime') onChange(setQuantityKind(dosing, kind));
        }}
      />
      {isPerTime &&
        doses.map(({ time }, index) => (
          <SelectField
            key={index}
            label={`At ${formatShortTime(time, display)}`}
            options={options}
            value={usedKinds[index]}
            onChange={(kind) => kind && onChange(setQuantityKind(dosing, kind, index))}
          />
        ))}
    </VerticalStack>
  );
}
