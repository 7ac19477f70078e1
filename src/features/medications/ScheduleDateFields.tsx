import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactElement } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import type { FieldErrors } from '../../domain/scheduleDosingParser';
import { selectFieldErrors } from '../../domain/scheduleDraft';
import {
  addLaterDosing,
  addPause,
  getLastDay,
  getMidnight,
  proposeLastDay,
  setLastDay,
  type LaterDosingValues,
  type ScheduleValues,
} from '../../domain/scheduleValues';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Disclosure } from '../../ui/Disclosure';
import { DateField, OptionalDateField } from '../../ui/form/DateTimeFields';
import { HorizontalStack } from '../../ui/Stack';
import { LaterDosingCard } from './LaterDosingCard';
import { SuspensionCard } from './SuspensionCard';

export interface ScheduleFieldsProps {
  values: ScheduleValues;
  errors: FieldErrors;
  onChange: (values: ScheduleValues) => void;
}

interface ScheduleDateFieldsProps extends ScheduleFieldsProps {
  /** Only `new` allows dates in the past, and `started` hides the start date. */
  phase: 'new' | 'notStarted' | 'started';
  /** The first dosing's, which a later dosing shows until it has its own. */
  instructions: string;
}

function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, otherIndex) => otherIndex !== index);
}

export function SuspensionCards({ values, errors, onChange }: ScheduleFieldsProps): ReactElement[] {
  const { suspensions } = values;
  return suspensions.map((suspension, index) => (
    <SuspensionCard
      key={index}
      suspension={suspension}
      errors={selectFieldErrors(errors, `suspensions.${index}`)}
      onChange={(changed) => onChange({ ...values, suspensions: suspensions.with(index, changed) })}
      onRemove={() => onChange({ ...values, suspensions: removeItem(suspensions, index) })}
    />
  ));
}

export function ScheduleDateFields({
  phase,
  instructions,
  children,
  ...props
}: PropsWithChildren<ScheduleDateFieldsProps>): ReactElement {
  const { values, errors, onChange } = props;
  const { today } = useTimeDisplay();
  const { dosing, laterDosings } = values;
  const minimumDate = phase === 'started' ? today : dosing.start.date;
  const hasDates = phase === 'notStarted' || laterDosings.length > 0 || values.end !== null;
  const hasError = Object.keys(errors).some(
    (path) => path !== 'instructions' && !path.startsWith('dosing.'),
  );
  const setLaterDosing = (index: number, laterDosing: LaterDosingValues) =>
    onChange({ ...values, laterDosings: laterDosings.with(index, laterDosing) });
  return (
    <Disclosure
      label="Start, end, taper or pause"
      isInitiallyExpanded={hasDates}
      hasError={hasError}
    >
      {phase !== 'started' && (
        <Card>
          <DateField
            label="Starts on"
            value={dosing.start.date}
            minimumDate={phase === 'new' ? undefined : today}
            onChange={(date) =>
              onChange({ ...values, dosing: { ...dosing, start: getMidnight(date) } })
            }
          />
        </Card>
      )}
      {laterDosings.map((laterDosing, index) => (
        <LaterDosingCard
          key={index}
          changeNumber={index + 1}
          dosing={laterDosing}
          minimumDate={minimumDate}
          errors={selectFieldErrors(errors, `laterDosings.${index}`)}
          instructions={laterDosing.instructions ?? instructions}
          onChange={(changed) => setLaterDosing(index, { ...laterDosing, ...changed })}
          onChangeInstructions={(text) =>
            setLaterDosing(index, { ...laterDosing, instructions: text })
          }
          onRemove={() => onChange({ ...values, laterDosings: removeItem(laterDosings, index) })}
        />
      ))}
      {children}
      <Card>
        <HorizontalStack overflow="wrap" style={{ justifyContent: 'space-between' }}>
          <TextButton
            label="Dose change"
            accessibilityLabel="Add a dose change"
            icon={Plus}
            onPress={() => onChange(addLaterDosing(values, today))}
          />
          <TextButton
            label="Pause"
            accessibilityLabel="Add a pause"
            icon={Plus}
            onPress={() => onChange(addPause(values, today))}
          />
        </HorizontalStack>
        <OptionalDateField
          label="Last day"
          error={errors.end}
          value={getLastDay(values)}
          initialDate={proposeLastDay(values, today)}
          minimumDate={minimumDate}
          onChange={(lastDay) => onChange(setLastDay(values, lastDay))}
        />
      </Card>
    </Disclosure>
  );
}
