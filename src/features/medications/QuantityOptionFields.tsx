import { useState, type ReactElement } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import { getPluralUnit } from '../../domain/quantity';
import { DOSE_UNITS, type DoseQuantity } from '../../domain/records/medication';
import { getQuantityKind, listQuantityKinds } from '../../domain/scheduleDosingParser';
import { listUsedDoses, setQuantityKind, setUnit } from '../../domain/scheduleDosingValues';
import { formatShortTime } from '../../domain/timeFormat';
import { SelectField } from '../../ui/form/SelectField';
import { VerticalStack } from '../../ui/Stack';
import type { DosingFieldsProps } from './DoseFields';

const QUANTITY_KIND_LABELS = {
  fixed: 'Stays the same',
  byWeekday: 'Differs by weekday',
  variable: 'Varies each time',
};
const UNIT_OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: getPluralUnit(unit) }));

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
