import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import type { Schedule } from '../../domain/records/medication';
import type { ScheduleDraft } from '../../domain/scheduleDraft';
import { describeSchedulePreview, listReplacedChanges } from '../../domain/scheduleSentence';
import type { EditStart } from '../../domain/scheduleValues';
import type { LocalDateTime } from '../../domain/time';
import { Notice } from '../../ui/Notice';
import { listOptions } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { VerticalStack } from '../../ui/Stack';

const EDIT_START_OPTIONS = listOptions({ now: 'Start now', tomorrow: 'Start tomorrow' });

export interface DraftProps {
  draft: ScheduleDraft;
  storedSchedule: Schedule;
  now: LocalDateTime;
}

function useSchedulePreview({ draft, storedSchedule, now }: DraftProps) {
  const display = useTimeDisplay();
  if (draft.kind === 'invalid') return null;
  const { schedule, editStart } =
    draft.kind === 'changed' ? draft : { schedule: storedSchedule, editStart: null };
  return {
    ...describeSchedulePreview(schedule, now, editStart, display),
    editStart,
    replacedChanges: listReplacedChanges(storedSchedule, schedule, now, display),
  };
}

/** Describes the schedule that Save would store, with the choice of when an edit starts. */
export function ScheduleSummary({
  onChangeEditStart,
  ...props
}: DraftProps & { onChangeEditStart: (editStart: EditStart) => void }): ReactElement {
  const preview = useSchedulePreview(props);
  if (!preview) {
    const [message] = props.draft.kind === 'invalid' ? Object.values(props.draft.errors) : [];
    const title = 'The schedule isn’t finished';
    return <Notice tone="neutral" icon={CalendarClock} title={title} message={message} />;
  }
  const { sentence, notes, editStart, upcomingChanges, replacedChanges } = preview;
  return (
    <VerticalStack gap="sm">
      {editStart && (
        <SegmentedControl
          label="When this change starts"
          options={EDIT_START_OPTIONS}
          value={editStart}
          onChange={onChangeEditStart}
        />
      )}
      <Notice
        tone="accent"
        icon={CalendarClock}
        title={sentence}
        message={[...notes, ...upcomingChanges.slice(0, 1)].join('. ')}
      />
      {replacedChanges.length > 0 && (
        <Notice title="Saving replaces" message={replacedChanges.join('\n')} />
      )}
    </VerticalStack>
  );
}

export function UpcomingChangesNotice(props: DraftProps): ReactElement | null {
  const upcomingChanges = useSchedulePreview(props)?.upcomingChanges ?? [];
  if (upcomingChanges.length === 0) return null;
  return (
    <Notice
      tone="blue"
      icon={CalendarClock}
      title="Coming changes"
      message={upcomingChanges.join('\n')}
    />
  );
}
