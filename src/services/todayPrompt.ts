import { reaction, when } from 'mobx';

import { summarizeActivity } from '../domain/activitySummary';
import type { Unsubscribe } from '../platform/subscription';
import { findActivityCursor, markActivityViewed, readUnviewedActivity } from '../store/activity';
import { findUnreviewedReturnAt } from '../store/awayStays';
import type { BinderStore } from '../store/BinderStore';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import type { DeviceMonitor } from './DeviceMonitor';

export type TodayPrompt =
  { kind: 'medicationReview'; returnAt: number } | { kind: 'activity'; summary: string };

/** Null when nobody else has joined, or when the others only gave doses. */
function findActivitySummary(binderStore: BinderStore, nowMs: number): string | null {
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

/**
 * Runs while the binder is open. The first complete copy on this device counts as viewed. After
 * that, leaving the app moves the cursor only when no activity is waiting to be read.
 */
export function trackBinderVisit(binderStore: BinderStore, device: DeviceMonitor): Unsubscribe {
  const disposeWhen = when(
    () => !binderStore.localValues.get(SYNC_PROGRESS_KEY).isFirstDownloadPending,
    () => {
      if (!findActivityCursor(binderStore)) markActivityViewed(binderStore);
    },
  );
  const disposeReaction = reaction(
    () => device.state.isForeground,
    (isForeground) => {
      if (isForeground || findActivitySummary(binderStore, device.nowMs) !== null) return;
      markActivityViewed(binderStore);
    },
  );
  return () => {
    disposeWhen();
    disposeReaction();
  };
}
