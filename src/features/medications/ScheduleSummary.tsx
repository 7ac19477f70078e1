import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import type { Schedule } from '../../domain/records/medication';
import type { ScheduleDraft } from '../../domain/scheduleDraft';
import { describeForReadback, listReplacedChanges } from '../../domain/scheduleSentence';
import type { EditStart } from '../../domain/scheduleValues';
import type { LocalDateTime } from '../../domain/time';
import { Field } from '../../ui/form/Field';
import { Notice } from '../../ui/Notice';
import { listOptions, SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';

const EDIT_START_OPTIONS = listOptions({ now: 'Now', tomorrow: 'Tomorrow' });

interface ScheduleSummaryProps {
  draft: ScheduleDraft;
  storedSchedule: Schedule;
  now: LocalDateTime;
  onChangeEditStart: (editStart: EditStart) => void;
}

/** Reads back the schedule that Save would store. */
export function ScheduleSummary({
  draft,
  storedSchedule,
  now,
  onChangeEditStart,
}: ScheduleSummaryProps): ReactElement {
  const display = useTimeDisplay();
  if (draft.kind === 'invalid') {
    const [message] = Object.values(draft.errors);
    return (
      <Notice
        tone="neutral"
        icon={CalendarClock}
        title="The schedule isn’t finished"
        message={message}
      />
    );
  }

  const schedule = draft.kind === 'changed' ? draft.schedule : storedSchedule;
  const editStart = draft.kind === 'changed' ? draft.editStart : null;
  const { sentence, notes } = describeForReadback(schedule, now, editStart, display);
  const replacedChanges = listReplacedChanges(storedSchedule, schedule, now, display);
  return (
    <>
      {editStart && (
        <Field label="This change starts">
          <SegmentedControl
            label="This change starts"
            options={EDIT_START_OPTIONS}
            value={editStart}
            onChange={onChangeEditStart}
          />
        </Field>
      )}
      <Notice tone="accent" icon={CalendarClock} title={sentence}>
        {notes.map((note) => (
          <Text key={note} variant="secondary">
            {note}
          </Text>
        ))}
      </Notice>
      {replacedChanges.length > 0 && (
        <Notice title="Saving replaces" message={replacedChanges.join('\n')} />
      )}
    </>
  );
}
