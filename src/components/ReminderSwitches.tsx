import { observer } from 'mobx-react-lite';

import {
  getReminderSettings,
  updateReminderSettings,
  type ReminderSettings,
} from '../services/reminderSettings';
import type { BinderStore } from '../store/BinderStore';
import { Card } from '../ui/Card';
import { SwitchRow } from '../ui/SwitchRow';
import { useServices } from './ServicesContext';

const SWITCHES: { name: keyof ReminderSettings; label: string; description: string }[] = [
  {
    name: 'hasDoseReminders',
    label: 'Dose reminders',
    description: 'For doses not recorded yet.',
  },
  {
    name: 'hasRefillReminders',
    label: 'Refill reminders',
    description: 'Mornings, when running low.',
  },
];

export const ReminderSwitches = observer(function ReminderSwitches({
  binderStore,
}: {
  binderStore: BinderStore;
}) {
  const { reminders } = useServices();
  // The owner's reminders default to on, but none can arrive before iOS has asked.
  const settings =
    reminders.permission === 'undetermined'
      ? { hasDoseReminders: false, hasRefillReminders: false }
      : getReminderSettings(binderStore);

  const setSwitch = (name: keyof ReminderSettings, isOn: boolean) => {
    updateReminderSettings(binderStore, { ...settings, [name]: isOn });
    if (isOn) void reminders.requestPermission();
  };

  return (
    <Card>
      {SWITCHES.map(({ name, label, description }) => (
        <SwitchRow
          key={name}
          label={label}
          accessibilityLabel={`${label} for ${binderStore.binder.name}`}
          description={description}
          value={settings[name]}
          onChange={(isOn) => setSwitch(name, isOn)}
        />
      ))}
    </Card>
  );
});
