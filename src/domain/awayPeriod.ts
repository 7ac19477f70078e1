import type { AwayPeriod } from './records';
import { formatInstant, type TimeDisplay } from './timeFormat';

export type AwayReason = Exclude<AwayPeriod['reason'], 'archived'>;

export const AWAY_REASON_LABELS: Record<AwayReason, string> = {
  hospital: 'In hospital',
  away: 'Away',
};

export function formatAwayReason(reason: AwayPeriod['reason']): string {
  return AWAY_REASON_LABELS[reason === 'archived' ? 'away' : reason];
}

/** Overlapping periods, which members create when each records the same stay offline. */
export interface AwayStay {
  periodIds: string[];
  startsAt: number;
  endsAt: number | null;
  reason: AwayReason;
  note: string;
}

/** An open period that syncs after the return was recorded ends at that return. */
function resolvePeriodEnd(period: AwayPeriod, periods: readonly AwayPeriod[]): AwayPeriod {
  if (period.endsAt !== null) return period;
  const returnTimes = periods.flatMap(({ reason, endsAt }) =>
    reason !== 'archived' && endsAt !== null && endsAt > period.startsAt ? endsAt : [],
  );
  return returnTimes.length === 0 ? period : { ...period, endsAt: Math.min(...returnTimes) };
}

export function findAwayPeriodAt(
  periods: readonly AwayPeriod[],
  instant: number,
): AwayPeriod | null {
  return (
    periods
      .map((period) => resolvePeriodEnd(period, periods))
      .find(
        ({ startsAt, endsAt }) => startsAt <= instant && (endsAt === null || instant < endsAt),
      ) ?? null
  );
}

function mergeStays(earlier: AwayStay, later: AwayStay): AwayStay {
  return {
    periodIds: [...earlier.periodIds, ...later.periodIds],
    startsAt: earlier.startsAt,
    endsAt:
      earlier.endsAt === null || later.endsAt === null
        ? null
        : Math.max(earlier.endsAt, later.endsAt),
    reason: later.reason === 'hospital' ? 'hospital' : earlier.reason,
    note: earlier.note.includes(later.note)
      ? earlier.note
      : `${earlier.note}\n${later.note}`.trim(),
  };
}

/** Oldest first. Only the last stay can be open. */
export function groupAwayStays(periods: readonly AwayPeriod[]): AwayStay[] {
  const sortedPeriods = periods
    .map((period) => resolvePeriodEnd(period, periods))
    .sort(
      (first, second) => first.startsAt - second.startsAt || first.createdAt - second.createdAt,
    );
  const stays: AwayStay[] = [];
  for (const { id, startsAt, endsAt, reason, note } of sortedPeriods) {
    if (reason === 'archived') continue;
    const stay = { periodIds: [id], startsAt, endsAt, reason, note };
    const previousStay = stays.at(-1);
    if (previousStay && startsAt < (previousStay.endsAt ?? Infinity)) {
      stays[stays.length - 1] = mergeStays(previousStay, stay);
    } else {
      stays.push(stay);
    }
  }
  return stays;
}

/** `since Jan 10, 2:00 PM` or `Jan 3, 9:00 AM to Jan 5, 4:00 PM`. */
export function formatStayTimes({ startsAt, endsAt }: AwayStay, display: TimeDisplay): string {
  const start = formatInstant(startsAt, display);
  return endsAt === null ? `since ${start}` : `${start} to ${formatInstant(endsAt, display)}`;
}

/** `In hospital since Jan 10, 2:00 PM`. */
export function formatAwayStay(stay: AwayStay, display: TimeDisplay): string {
  return `${AWAY_REASON_LABELS[stay.reason]} ${formatStayTimes(stay, display)}`;
}
