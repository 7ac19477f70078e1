import { useState, type ReactElement } from 'react';

import { getMidnight } from '../../domain/scheduleValues';
import { Disclosure } from '../../ui/Disclosure';
import { DateField } from '../../ui/form/DateTimeFields';
import { TextField } from '../../ui/form/TextField';
import { DoseFields, type DosingFieldsProps } from './DoseFields';
import { FrequencyFields } from './FrequencyFields';
import { QuantityOptionFields } from './QuantityOptionFields';
import { ScheduleChangeCard } from './ScheduleChangeCard';

const COLLAPSED_FIELD_PATHS = ['strength', 'weekdays', 'interval', 'nextDoseDate'];

interface LaterDosingCardProps extends Omit<DosingFieldsProps, 'labelSuffix'> {
  /** Counted from 1. */
  changeNumber: number;
  minimumDate: string;
  instructions: string;
  onChangeInstructions: (instructions: string) => void;
  onRemove: () => void;
}

export function LaterDosingCard({
  changeNumber,
  minimumDate,
  instructions,
  onChangeInstructions,
  onRemove,
  ...props
}: LaterDosingCardProps): ReactElement {
  const { dosing, errors, onChange } = props;
  const fieldProps = { ...props, labelSuffix: `, change ${changeNumber}` };
  // Instructions often name an amount, so they stay in view while the dose is edited.
  const [showsInstructions] = useState(instructions !== '');
  const instructionsField = (
    <TextField
      label={`Instructions${fieldProps.labelSuffix}`}
      error={errors.instructions}
      value={instructions}
      autoCorrect={false}
      multiline
      onChange={onChangeInstructions}
    />
  );
  const hasCollapsedError =
    COLLAPSED_FIELD_PATHS.some((path) => path in errors) ||
    (!showsInstructions && 'instructions' in errors);
  return (
    <ScheduleChangeCard title={`Dose change ${changeNumber}`} onRemove={onRemove}>
      <DateField
        label={`Change ${changeNumber} starts`}
        error={errors.start}
        value={dosing.start.date}
        minimumDate={minimumDate}
        onChange={(date) => onChange({ ...dosing, start: getMidnight(date) })}
      />
      <DoseFields {...fieldProps} />
      {showsInstructions && instructionsField}
      <Disclosure
        label={showsInstructions ? 'Days and strength' : 'Days, strength and instructions'}
        hasError={hasCollapsedError}
      >
        <FrequencyFields {...fieldProps} />
        <TextField
          label={`Strength${fieldProps.labelSuffix}`}
          error={errors.strength}
          value={dosing.strength}
          autoCapitalize="none"
          autoCorrect={false}
          onChange={(strength) => onChange({ ...dosing, strength })}
        />
        <QuantityOptionFields {...fieldProps} />
        {!showsInstructions && instructionsField}
      </Disclosure>
    </ScheduleChangeCard>
  );
}
