import Bell from 'lucide-react-native/icons/bell';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { NotificationsDeniedNotice } from '../../components/NotificationsDeniedNotice';
import { useServices } from '../../components/ServicesContext';
import {
  hasAnyReminders,
  hasChosenReminders,
  updateReminderSettings,
} from '../../services/reminderSettings';
import type { LocalKey } from '../../store/LocalValues';
import { listCurrentMedications } from '../../store/medications';
import { Notice } from '../../ui/Notice';

const DENIED_NOTICE_DISMISSED_KEY: LocalKey<boolean> = {
  name: 'isNotificationsDeniedNoticeDismissed',
  defaultValue: false,
};

/** Offers reminders once the binder has a medication, and says when iOS is blocking them. */
export const ReminderPrompt = observer(function ReminderPrompt() {
  const binderStore = useBinderStore();
  const { platform, reminders } = useServices();
  const { permission } = reminders;
  const { binder, isArchived, isOwner, localValues } = binderStore;
  if (permission === null || isArchived) return null;
  if (listCurrentMedications(binderStore, platform.clock.getNow()).length === 0) return null;

  const setRemindersEnabled = (isOn: boolean) => {
    updateReminderSettings(binderStore, { hasDoseReminders: isOn, hasRefillReminders: isOn });
    if (isOn) void reminders.requestPermission();
    else platform.toasts.show({ message: 'You can turn on reminders in Binder settings.' });
  };

  const needsChoice = !isOwner && !hasChosenReminders(binderStore);
  if (needsChoice || (permission === 'undetermined' && hasAnyReminders(binderStore))) {
    return (
      <Notice
        tone="accent"
        icon={Bell}
        title="Want dose reminders?"
        message={`This iPhone can remind you at ${binder.name}’s dose times and before a medication runs out.`}
        actions={[
          {
            label: 'Turn on',
            accessibilityLabel: 'Turn on reminders',
            onPress: () => setRemindersEnabled(true),
          },
          {
            label: 'No thanks',
            accessibilityLabel: 'No thanks, no reminders',
            onPress: () => setRemindersEnabled(false),
          },
        ]}
      />
    );
  }

  if (!hasAnyReminders(binderStore) || localValues.get(DENIED_NOTICE_DISMISSED_KEY)) return null;
  return (
    <NotificationsDeniedNotice
      onDismiss={() => localValues.set(DENIED_NOTICE_DISMISSED_KEY, true)}
    />
  );
});
