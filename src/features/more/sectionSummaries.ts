import { listCurrentMembers } from '../../domain/member';
import { formatCount } from '../../domain/text';
import { getLocalDate } from '../../domain/time';
import { formatDate, formatRelativeDate, type TimeDisplay } from '../../domain/timeFormat';
import { listNextAppointments } from '../../store/appointments';
import type { BinderStore } from '../../store/BinderStore';
import { OPEN_TASK_GROUP } from '../../store/recordIndex';

export type SectionName =
  'Appointments' | 'Tasks' | 'Documents' | 'Contacts' | 'Profile' | 'Members';

export function getSectionSummaries(
  binderStore: BinderStore,
  nowMs: number,
  display: TimeDisplay,
): Record<SectionName, string> {
  const [nextAppointment] = listNextAppointments(binderStore, nowMs);
  const openTaskCount = binderStore.countRecords('task', { groupKey: OPEN_TASK_GROUP });
  const documents = binderStore.listRecords('document');
  const contactCount = binderStore.listRecords('contact').length;
  const memberCount = listCurrentMembers(binderStore.listRecords('member')).length;
  const { reviewedAt } = binderStore.profile;

  return {
    Appointments: nextAppointment
      ? `Next: ${formatRelativeDate(getLocalDate(nextAppointment.startsAt, display.timeZone), display)}`
      : 'None coming up',
    Tasks: openTaskCount > 0 ? `${openTaskCount} open` : 'Nothing open',
    Documents:
      documents.length > 0
        ? `${documents.filter(({ isInPacket }) => isInPacket).length} in the packet`
        : 'None yet',
    Contacts: contactCount > 0 ? formatCount(contactCount, 'contact') : 'None yet',
    Profile:
      reviewedAt === null
        ? 'Allergies and more'
        : `Reviewed ${formatDate(getLocalDate(reviewedAt, display.timeZone), display)}`,
    Members: memberCount > 1 ? `${memberCount} people` : 'Invite your family',
  };
}
