import type { BinderStore } from '../store/BinderStore';
import type { LocalKey } from '../store/LocalValues';

export interface ReminderSettings {
  hasDoseReminders: boolean;
  hasRefillReminders: boolean;
}

/** In a binder's `localValues`. Null until this device's user has chosen. */
const REMINDER_SETTINGS_KEY: LocalKey<ReminderSettings | null> = {
  name: 'reminderSettings',
  defaultValue: null,
};

/** In the device's preferences, because it concerns the Lock Screen. */
export const SHOWS_MEDICATION_NAMES_KEY: LocalKey<boolean> = {
  name: 'showsMedicationNames',
  defaultValue: false,
};

export function hasChosenReminders({ localValues }: BinderStore): boolean {
  return localValues.get(REMINDER_SETTINGS_KEY) !== null;
}

/** Reminders start on for the owner, and off for a member who has not been asked. */
export function getReminderSettings({ localValues, isOwner }: BinderStore): ReminderSettings {
  return (
    localValues.get(REMINDER_SETTINGS_KEY) ?? {
      hasDoseReminders: isOwner,
      hasRefillReminders: isOwner,
    }
  );
}

export function hasAnyReminders(binderStore: BinderStore): boolean {
  const { hasDoseReminders, hasRefillReminders } = getReminderSettings(binderStore);
  return !binderStore.isArchived && (hasDoseReminders || hasRefillReminders);
}

export function updateReminderSettings(
  binderStore: BinderStore,
  changes: Partial<ReminderSettings>,
): void {
  const settings = { ...getReminderSettings(binderStore), ...changes };
  binderStore.localValues.set(REMINDER_SETTINGS_KEY, settings);
}
