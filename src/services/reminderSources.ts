import type { ReminderSource } from '../domain/reminderPlan';
import type { BinderStore } from '../store/BinderStore';
import { listDoseEvents } from '../store/doseEvents';
import { getRefillStatus } from '../store/inventory';
import { listCurrentMedications } from '../store/medications';
import type { Store } from '../store/Store';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import { getReminderSettings, hasAnyReminders } from './reminderSettings';

function getReminderSource(binderStore: BinderStore, nowMs: number): ReminderSource {
  const { hasDoseReminders, hasRefillReminders } = getReminderSettings(binderStore);
  const medications = listCurrentMedications(binderStore, nowMs).map(
    ({ medication }) => medication,
  );
  return {
    binderId: binderStore.binderId,
    binderName: binderStore.binder.name,
    timeZone: binderStore.timeZone,
    awayPeriods: binderStore.listRecords('awayPeriod'),
    doseMedications: hasDoseReminders ? medications : [],
    isDoseRecorded: (dose) => listDoseEvents(binderStore, dose).length > 0,
    refillWarnings: (hasRefillReminders ? medications : []).flatMap((medication) => {
      const warningDate = getRefillStatus(binderStore, medication, nowMs)?.warningDate;
      return warningDate ? [{ medication, warningDate }] : [];
    }),
  };
}

/** Leaves out a binder during its first download, when its doses and quantities are incomplete. */
export function listReminderSources(store: Store, nowMs: number): ReminderSource[] {
  return store
    .listReadyBinders()
    .filter(hasAnyReminders)
    .filter(({ localValues }) => !localValues.get(SYNC_PROGRESS_KEY).isFirstDownloadPending)
    .map((binderStore) => getReminderSource(binderStore, nowMs));
}
