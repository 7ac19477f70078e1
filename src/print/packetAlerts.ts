import { DAY_MS } from '../domain/time';
import { formatInstant, type TimeDisplay } from '../domain/timeFormat';
import { listAwayStays } from '../store/awayStays';
import type { BinderStore } from '../store/BinderStore';

/** A stay that ended longer ago is not printed. */
const RECENT_STAY_WINDOW_MS = 7 * DAY_MS;

export interface PacketAlert {
  label: string;
  text: string;
}

function findStayAlert(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
): PacketAlert | null {
  const stay = listAwayStays(binderStore).findLast(
    ({ startsAt, endsAt }) =>
      startsAt <= nowMs && (endsAt ?? nowMs) >= nowMs - RECENT_STAY_WINDOW_MS,
  );
  if (!stay) return null;
  const status = stay.reason === 'hospital' ? 'In hospital' : 'Away';
  const startText = formatInstant(stay.startsAt, display);
  const label =
    stay.endsAt === null
      ? `${status} since ${startText}`
      : `${status} from ${startText} to ${formatInstant(stay.endsAt, display)}`;
  const periodText = stay.endsAt === null ? 'since then' : 'in that time';
  return { label, text: `Doses given ${periodText} may not be recorded here. ${stay.note}`.trim() };
}

export function listPacketAlerts(
  binderStore: BinderStore,
  display: TimeDisplay,
  nowMs: number,
): PacketAlert[] {
  const { familyAlerts } = binderStore.profile;
  const stayAlert = findStayAlert(binderStore, display, nowMs);
  const alerts: PacketAlert[] = [];
  if (familyAlerts !== '') alerts.push({ label: 'Family alerts', text: familyAlerts });
  if (stayAlert) alerts.push(stayAlert);
  if (binderStore.isArchived) {
    alerts.push({ label: 'Archived binder', text: 'The family is no longer updating it.' });
  }
  return alerts;
}
