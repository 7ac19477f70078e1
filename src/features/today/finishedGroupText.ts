import { describeDoseRow } from '../../components/doseRowText';
import { canUndoDose } from '../../domain/doseOutcome';
import { isDoseEarly, type DayDose, type DoseGroup } from '../../domain/doseStatus';
import type { DoseEvent } from '../../domain/records';
import { formatCount, formatList, joinDetails } from '../../domain/text';
import { resolveInstant } from '../../domain/time';
import type { TimeDisplay } from '../../domain/timeFormat';
import type { BinderStore } from '../../store/BinderStore';
import { findDayDose } from '../../store/doses';

export interface FinishedGroupText {
  /** `3 given by Anna · 1 skipped · 1 note`. */
  summary: string;
  isAllGiven: boolean;
}

/** The index of the last group that is due or can be checked off already, or -1. */
export function findCurrentGroupIndex(
  groups: readonly DoseGroup[],
  nowMs: number,
  timeZone: string,
): number {
  return groups.findLastIndex(
    ({ date, time }) => !isDoseEarly(resolveInstant(date, time, timeZone), nowMs),
  );
}

function formatOutcomes(binderStore: BinderStore, outcomes: DoseEvent[]): FinishedGroupText {
  const givenEvents = outcomes.filter(({ status }) => status === 'given');
  const names = [...new Set(givenEvents.map(({ givenBy }) => binderStore.getMemberName(givenBy)))];
  const skippedCount = outcomes.length - givenEvents.length;
  const noteCount = givenEvents.filter(({ note }) => note !== '').length;
  return {
    summary: joinDetails([
      givenEvents.length > 0 && `${givenEvents.length} given by ${formatList(names)}`,
      skippedCount > 0 && `${skippedCount} skipped`,
      noteCount > 0 && formatCount(noteCount, 'note'),
    ]),
    isAllGiven: skippedCount === 0,
  };
}

/**
 * Returns null while `group` must stay expanded: a dose is open, has a warning, or was recorded
 * after `viewStartedAt` or within the undo window before it.
 */
export function describeFinishedGroup(
  binderStore: BinderStore,
  { date, time, medicationIds }: DoseGroup,
  viewStartedAt: number,
  display: TimeDisplay,
): FinishedGroupText | null {
  const doses = medicationIds.flatMap(
    (medicationId) => findDayDose(binderStore, { medicationId, date, time }, viewStartedAt) ?? [],
  );
  const outcomes = doses.flatMap(({ outcome }) => outcome ?? []);
  const isRecent = (outcome: DoseEvent) =>
    outcome.createdAt >= viewStartedAt ||
    canUndoDose(outcome, binderStore.access.memberId, viewStartedAt);
  const hasWarning = (dose: DayDose) =>
    describeDoseRow(binderStore, dose, display).warnings.length > 0;
  if (outcomes.length < doses.length || outcomes.some(isRecent) || doses.some(hasWarning)) {
    return null;
  }
  return formatOutcomes(binderStore, outcomes);
}
