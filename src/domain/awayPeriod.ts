import type { AwayPeriod } from './records';

export function findAwayPeriodAt(
  periods: readonly AwayPeriod[],
  instant: number,
): AwayPeriod | null {
  return (
    periods.find(
      ({ startsAt, endsAt }) => startsAt <= instant && (endsAt === null || instant < endsAt),
    ) ?? null
  );
}
