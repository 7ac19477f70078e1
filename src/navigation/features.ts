import type { Feature } from '../components/routes';
import { activityFeature } from '../features/activity/feature';
import { appointmentsFeature } from '../features/appointments/feature';
import { awayFeature } from '../features/away/feature';
import { backupFeature } from '../features/backup/feature';
import { contactsFeature } from '../features/contacts/feature';
import { documentsFeature } from '../features/documents/feature';
import { dosesFeature } from '../features/doses/feature';
import { homeFeature } from '../features/home/feature';
import { logFeature } from '../features/log/feature';
import { medicationsFeature } from '../features/medications/feature';
import { membersFeature } from '../features/members/feature';
import { packetFeature } from '../features/packet/feature';
import { printoutsFeature } from '../features/printouts/feature';
import { profileFeature } from '../features/profile/feature';
import { recentlyDeletedFeature } from '../features/recentlyDeleted/feature';
import { remindersFeature } from '../features/reminders/feature';
import { settingsFeature } from '../features/settings/feature';
import { subscriptionFeature } from '../features/subscription/feature';
import { syncFeature } from '../features/sync/feature';
import { tasksFeature } from '../features/tasks/feature';

export const FEATURES: Feature[] = [
  activityFeature,
  appointmentsFeature,
  awayFeature,
  backupFeature,
  contactsFeature,
  documentsFeature,
  dosesFeature,
  homeFeature,
  logFeature,
  medicationsFeature,
  membersFeature,
  packetFeature,
  printoutsFeature,
  profileFeature,
  recentlyDeletedFeature,
  remindersFeature,
  settingsFeature,
  subscriptionFeature,
  syncFeature,
  tasksFeature,
];
