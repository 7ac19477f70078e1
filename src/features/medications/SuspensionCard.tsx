import type { ReactElement } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import type { FieldErrors } from '../../domain/scheduleDosingParser';
import { getMidnight, type SuspensionValues } from '../../domain/scheduleValues';
import { addDays } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { DateField, OptionalDateField } from '../../ui/form/DateTimeFields';
import { ScheduleChangeCard } from './ScheduleChangeCard';

const SUSPENSION_TEXTS = {
  paused: { title: 'Pause', inForceTitle: 'Paused since', endLabel: 'Resumes on' },
  stopped: { title: 'Stop', inForceTitle: 'Stopped', endLabel: 'Restarts on' },
};

interface SuspensionCardProps {
  suspension: SuspensionValues;
  errors: FieldErrors;
  onChange: (suspension: SuspensionValues) => void;
  onRemove: () => void;
}

export function SuspensionCard({
  suspension,
  errors,
  onChange,
  onRemove,
}: SuspensionCardProps): ReactElement {
  const display = useTimeDisplay();
  const { kind, start, end, isInForce } = suspension;
  const { title, inForceTitle, endLabel } = SUSPENSION_TEXTS[kind];
  const firstEndDate = isInForce ? display.today : addDays(start.date, 1);
  return (
    <ScheduleChangeCard
      title={isInForce ? `${inForceTitle} ${formatDate(start.date, display)}` : title}
      onRemove={isInForce ? undefined : onRemove}
    >
      {!isInForce && (
        <DateField
          label={`${title} begins`}
          value={start.date}
          minimumDate={display.today}
          onChange={(date) => onChange({ ...suspension, start: getMidnight(date) })}
        />
      )}
      <OptionalDateField
        label={endLabel}
        hint={end === null ? `With no date, it stays ${kind}.` : undefined}
        error={errors.end}
        value={end?.date ?? null}
        initialDate={firstEndDate}
        minimumDate={firstEndDate}
        onChange={(date) =>
          onChange({ ...suspension, end: date === null ? null : getMidnight(date) })
        }
      />
    </ScheduleChangeCard>
  );
}
