import type { ReactElement } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import { WEEKDAYS } from '../../domain/schedule';
import { getWeekdayName } from '../../domain/scheduleAmountText';
import { getDisplayedNextDoseDate } from '../../domain/scheduleDosingParser';
import { setFrequency } from '../../domain/scheduleDosingValues';
import { addDays } from '../../domain/time';
import { formatRelativeDate } from '../../domain/timeFormat';
import { capitalizeFirst } from '../../domain/text';
import { Chip } from '../../ui/Chip';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { DateField } from '../../ui/form/DateTimeFields';
import { Field } from '../../ui/form/Field';
import { InlineField } from '../../ui/form/InlineField';
import { listOptions } from '../../ui/options';
import { HorizontalStack } from '../../ui/Stack';
import type { DosingFieldsProps } from './DoseFields';
import { NumberBox } from './QuantityBox';

const FREQUENCY_OPTIONS = listOptions({
  daily: 'Daily',
  weekdays: 'Certain days',
  asNeeded: 'As needed',
  dayInterval: 'Every few days',
  monthInterval: 'Monthly',
});

function WeekdayField({ dosing, errors, onChange, labelSuffix = '' }: DosingFieldsProps) {
  const toggleWeekday = (toggled: number) => {
    const weekdays = WEEKDAYS.filter(
      (weekday) => dosing.weekdays.includes(weekday) !== (weekday === toggled),
    );
    onChange({ ...dosing, weekdays });
  };
  return (
    <Field label="Which days" error={errors.weekdays}>
      <HorizontalStack overflow="wrap">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            label={getWeekdayName(weekday).slice(0, 3)}
            accessibilityLabel={`${getWeekdayName(weekday)}${labelSuffix}`}
            role="checkbox"
            isChecked={dosing.weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </HorizontalStack>
    </Field>
  );
}

function NextDoseField({ dosing, errors, onChange }: DosingFieldsProps) {
  const display = useTimeDisplay();
  const startsLater = dosing.start.date > display.today;
  const firstDate = startsLater ? dosing.start.date : display.today;
  const value = getDisplayedNextDoseDate(dosing);
  const setNextDoseDate = (nextDoseDate: string | null) => onChange({ ...dosing, nextDoseDate });
  if (value !== null) {
    const label = startsLater ? 'First dose' : 'Next dose';
    return (
      <DateField label={label} value={value} minimumDate={firstDate} onChange={setNextDoseDate} />
    );
  }
  const options = [
    ...[firstDate, addDays(firstDate, 1)].map((date) => ({
      value: date,
      label: capitalizeFirst(formatRelativeDate(date, display)),
    })),
    { value: addDays(firstDate, 2), label: 'Later' },
  ];
  return (
    <ChoiceField
      label="When is the next dose due?"
      error={errors.nextDoseDate}
      options={options}
      value={value}
      onChange={setNextDoseDate}
    />
  );
}

function IntervalFields(props: DosingFieldsProps) {
  const { dosing, errors, onChange, labelSuffix = '' } = props;
  const unitName = dosing.frequency === 'dayInterval' ? 'day' : 'month';
  return (
    <>
      <InlineField label="Every" error={errors.interval}>
        <NumberBox
          label={`Number of ${unitName}s between doses${labelSuffix}`}
          suffix={dosing.intervalText === '1' ? unitName : `${unitName}s`}
          value={dosing.intervalText}
          hasError={'interval' in errors}
          onChange={(intervalText) => onChange({ ...dosing, intervalText })}
        />
      </InlineField>
      <NextDoseField {...props} />
    </>
  );
}

export function FrequencyFields(props: DosingFieldsProps): ReactElement {
  const { dosing, onChange } = props;
  const { frequency } = dosing;
  return (
    <>
      <ChoiceField
        label="How often"
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(chosen) => onChange(setFrequency(dosing, chosen))}
      />
      {frequency === 'weekdays' && <WeekdayField {...props} />}
      {(frequency === 'dayInterval' || frequency === 'monthInterval') && (
        <IntervalFields {...props} />
      )}
    </>
  );
}
