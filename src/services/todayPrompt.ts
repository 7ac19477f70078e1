import { summarizeActivity } from '../domain/activitySummary';
import { findActivityCursor, readUnviewedActivity } from '../store/activity';
import { findUnreviewedReturnAt } from '../store/awayStays';
import type { BinderStore } from '../store/BinderStore';

export type TodayPrompt =
  { kind: 'medicationReview'; returnAt: number } | { kind: 'activity'; summary: string };

/** Null when nobody else has joined, or when the others only gave doses. */
export function findActivitySummary(binderStore: BinderStore, nowMs: number): string | null {
  const cursor = findActivityCursor(binderStore);
  const members = binderStore.listRecords('member').filter(({ status }) => status !== 'invited');
  if (!cursor || members.length < 2) return null;
  return summarizeActivity(readUnviewedActivity(binderStore, cursor, nowMs));
}

/** The prompt that takes precedence over a stale printout, or null. */
export function findTodayPrompt(binderStore: BinderStore, nowMs: number): TodayPrompt | null {
  const returnAt = findUnreviewedReturnAt(binderStore);
  if (returnAt !== null) return { kind: 'medicationReview', returnAt };
  const summary = findActivitySummary(binderStore, nowMs);
  return summary === null ? null : { kind: 'activity', summary };
}
