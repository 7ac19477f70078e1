import {
  ACTIVITY_CATEGORIES,
  ORDERED_ACTIVITY_CATEGORIES,
  type Activity,
} from '../domain/activitySummary';
import { joinDetails } from '../domain/text';
import { DAY_MS } from '../domain/time';
import { formatInstant, type TimeDisplay } from '../domain/timeFormat';
import {
  getEarliestActivityTime,
  MAX_ACTIVITY_DAY_COUNT,
  readActivity,
  readUnviewedActivity,
  type ActivityCursor,
} from '../store/activity';
import type { BinderStore } from '../store/BinderStore';
import { listDoseEntries } from './activityDoseEntries';
import { listChangeEntries, type ActivityEntry } from './activityEntries';

export type ActivityScope =
  { kind: 'unviewed'; cursor: ActivityCursor } | { kind: 'recent'; dayCount: number };

export interface ActivityFeed {
  fromTime: number;
  /** What the feed covers, for the screen. */
  periodText: string;
  /** The member whose own entries are left out, or null. */
  excludedMemberName: string | null;
  /** Only those that have entries. */
  sections: { title: string; items: ActivityEntry[] }[];
}

export function readActivityFeed(
  binderStore: BinderStore,
  scope: ActivityScope,
  display: TimeDisplay,
  nowMs: number,
): ActivityFeed {
  const listSections = (activity: Activity) => {
    const context = { binderStore, display, nowMs };
    const entries = [
      ...listChangeEntries(activity, context),
      ...listDoseEntries(activity, context),
    ];
    return ORDERED_ACTIVITY_CATEGORIES.map((category) => ({
      title: ACTIVITY_CATEGORIES[category].title,
      items: entries.filter((entry) => entry.category === category),
    })).filter(({ items }) => items.length > 0);
  };

  if (scope.kind === 'recent') {
    const fromTime = nowMs - scope.dayCount * DAY_MS;
    return {
      fromTime,
      periodText: `From everyone, you included, since ${formatInstant(fromTime, display)}.`,
      excludedMemberName: null,
      sections: listSections(readActivity(binderStore, fromTime, nowMs)),
    };
  }

  const { lastViewedAt } = scope.cursor;
  const fromTime = Math.max(lastViewedAt, getEarliestActivityTime(nowMs));
  const lastViewedText = formatInstant(lastViewedAt, display);
  return {
    fromTime,
    periodText:
      fromTime === lastViewedAt
        ? `From the rest of your circle since ${lastViewedText}.`
        : `The last ${MAX_ACTIVITY_DAY_COUNT} days only. You last looked ${lastViewedText}; anything earlier is in Log and Meds.`,
    excludedMemberName: binderStore.getMemberName(binderStore.access.memberId),
    sections: listSections(readUnviewedActivity(binderStore, scope.cursor, nowMs)),
  };
}

function formatEntry({ title, attribution, flags = [], text }: ActivityEntry): string {
  const flagText = flags.map(({ label }) => label).join(', ');
  return [`• ${joinDetails([title, attribution])}`, flagText, text].filter(Boolean).join('\n');
}

/** Plain text for the share sheet. */
export function formatActivityMessage(
  feed: ActivityFeed,
  heading: { binderName: string; remoteZoneLabel: string | null },
  display: TimeDisplay,
  nowMs: number,
): string {
  const headingLines = [
    `Update on ${heading.binderName}`,
    `${formatInstant(feed.fromTime, display)} to ${formatInstant(nowMs, display)}`,
    heading.remoteZoneLabel && `Times are in ${heading.remoteZoneLabel}.`,
    feed.excludedMemberName && `Entries by ${feed.excludedMemberName} are not included.`,
  ];
  return [
    headingLines.filter(Boolean).join('\n'),
    ...feed.sections.map(({ title, items }) =>
      [title.toUpperCase(), ...items.map(formatEntry)].join('\n'),
    ),
  ].join('\n\n');
}
