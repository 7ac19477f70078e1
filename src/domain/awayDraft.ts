import { type } from 'arktype';

import type { AwayStay } from './awayPeriod';
import { createNoteRule, FUTURE_TIME_MESSAGE, localDateTimeRule } from './formRules';
import { getLocalDateTime, resolveInstant } from './time';
import { formatInstant, type TimeDisplay } from './timeFormat';

const draftSchema = type({
  reason: "'hospital' | 'away'",
  start: localDateTimeRule,
  end: localDateTimeRule.or('null'),
  note: createNoteRule(),
});

export type AwayDraft = typeof draftSchema.infer;
export type AwayFields = Omit<AwayStay, 'periodIds'>;

export function createAwayDraft(stay: AwayFields, timeZone: string): AwayDraft {
  return {
    reason: stay.reason,
    start: getLocalDateTime(stay.startsAt, timeZone),
    end: stay.endsAt === null ? null : getLocalDateTime(stay.endsAt, timeZone),
    note: stay.note,
  };
}

export function convertAwayDraft(draft: AwayDraft, timeZone: string): AwayFields {
  const { reason, start, end, note } = draft;
  return {
    reason,
    startsAt: resolveInstant(start.date, start.time, timeZone),
    endsAt: end && resolveInstant(end.date, end.time, timeZone),
    note,
  };
}

function findAwayTimeError(
  { startsAt, endsAt }: Pick<AwayFields, 'startsAt' | 'endsAt'>,
  otherStays: readonly AwayStay[],
  display: TimeDisplay,
  nowMs: number,
): { fieldName: 'start' | 'end'; message: string } | null {
  if (endsAt !== null && endsAt > nowMs) return { fieldName: 'end', message: FUTURE_TIME_MESSAGE };
  if (endsAt !== null && endsAt < startsAt) {
    const message = `Choose a time after it began, ${formatInstant(startsAt, display)}.`;
    return { fieldName: 'end', message };
  }
  if (startsAt > nowMs) return { fieldName: 'start', message: FUTURE_TIME_MESSAGE };

  // Two open stays are the same stay, recorded by two members.
  const overlappingStay = otherStays.findLast(
    (stay) =>
      (endsAt !== null || stay.endsAt !== null) &&
      startsAt < (stay.endsAt ?? Infinity) &&
      stay.startsAt < (endsAt ?? Infinity),
  );
  if (!overlappingStay) return null;
  if (overlappingStay.endsAt !== null && (endsAt === null || overlappingStay.endsAt <= endsAt)) {
    const returnText = formatInstant(overlappingStay.endsAt, display);
    return { fieldName: 'start', message: `This overlaps a stay that ended ${returnText}.` };
  }
  const startText = formatInstant(overlappingStay.startsAt, display);
  return { fieldName: 'end', message: `This overlaps a stay that began ${startText}.` };
}

export function createAwayDraftSchema(
  otherStays: readonly AwayStay[],
  display: TimeDisplay,
  getNow: () => number,
): typeof draftSchema {
  return draftSchema.narrow((draft, context) => {
    const fields = convertAwayDraft(draft, display.timeZone);
    const error = findAwayTimeError(fields, otherStays, display, getNow());
    return error === null || context.reject({ path: [error.fieldName], message: error.message });
  });
}
