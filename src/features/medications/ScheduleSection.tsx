import { compareStructural } from 'mobx';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { findStepAt } from '../../domain/schedule';
import { selectFieldErrors, type ScheduleBaseline } from '../../domain/scheduleDraft';
import { formatSchedule } from '../../domain/scheduleText';
import { isStoppedWithoutRestart, setDosing } from '../../domain/scheduleValues';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/form/Field';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { DoseFields, type DosingFieldsProps } from './DoseFields';
import { FrequencyFields } from './FrequencyFields';
import { QuantityOptionFields } from './QuantityOptionFields';
import {
  ScheduleDateFields,
  SuspensionCards,
  type ScheduleFieldsProps,
} from './ScheduleDateFields';
import { UpcomingChangesNotice, type DraftProps } from './ScheduleSummary';

interface ScheduleSectionProps extends ScheduleFieldsProps, DraftProps {
  baseline: ScheduleBaseline;
  /** Omitted when the sheet's footer shows it. */
  summary: ReactNode;
  /** Shown below the amounts when one of them varies. */
  instructionsField: ReactNode;
  instructions: string;
}

function getPhase({ schedule, openedAt }: ScheduleBaseline) {
  if (schedule.length === 0) return 'new';
  return findStepAt(schedule, openedAt) ? 'started' : 'notStarted';
}

export function ScheduleSection({
  baseline,
  storedSchedule,
  draft,
  now,
  summary,
  instructionsField,
  instructions,
  ...fieldProps
}: ScheduleSectionProps): ReactElement {
  const { values, errors, onChange } = fieldProps;
  const display = useTimeDisplay();
  // A suspension present at opening renders first; one added later renders beside its button.
  const [opensWithSuspension] = useState(values.suspensions.length > 0);
  const dosingProps: DosingFieldsProps = {
    dosing: values.dosing,
    errors: selectFieldErrors(errors, 'dosing'),
    onChange: (dosing) => onChange(setDosing(values, dosing)),
  };
  return (
    <Section title="Schedule">
      {!compareStructural(storedSchedule, baseline.schedule) && (
        <Notice
          title="Someone else just changed this schedule"
          message={formatSchedule(storedSchedule, now, display)}
        />
      )}
      {opensWithSuspension && <SuspensionCards {...fieldProps} />}
      {!isStoppedWithoutRestart(values) && (
        <>
          <Card>
            <FrequencyFields {...dosingProps} />
            <DoseFields {...dosingProps} />
            <QuantityOptionFields {...dosingProps} />
            {instructionsField}
            <FieldMessage error={dosingProps.errors.start} />
          </Card>
          <TimeZoneNote />
          <ScheduleDateFields
            {...fieldProps}
            phase={getPhase(baseline)}
            instructions={instructions}
          >
            {!opensWithSuspension && <SuspensionCards {...fieldProps} />}
          </ScheduleDateFields>
          {summary}
          <UpcomingChangesNotice draft={draft} storedSchedule={storedSchedule} now={now} />
        </>
      )}
    </Section>
  );
}
