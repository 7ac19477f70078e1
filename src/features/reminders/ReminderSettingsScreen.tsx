import { observer } from 'mobx-react-lite';

import { NotificationsDeniedNotice } from '../../components/NotificationsDeniedNotice';
import { ReminderSwitches } from '../../components/ReminderSwitches';
import { useServices, useSession } from '../../components/ServicesContext';
import { SHOWS_MEDICATION_NAMES_KEY } from '../../services/reminderSettings';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Footnote, Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

export const ReminderSettingsScreen = observer(function ReminderSettingsScreen() {
  const { preferences } = useServices();
  const binderStores = useSession()
    .store.listReadyBinders()
    .filter(({ isArchived }) => !isArchived);

  return (
    <Screen title="Notifications" subtitle="For this iPhone only">
      <NotificationsDeniedNotice />
      {binderStores.map((binderStore) => (
        <Section key={binderStore.binderId} title={binderStore.binder.name}>
          <ReminderSwitches binderStore={binderStore} />
        </Section>
      ))}
      {binderStores.length === 0 && (
        <Notice
          tone="blue"
          title="Nothing to remind you of yet"
          message="Create or join a binder, and its reminders will be here."
        />
      )}
      <Section title="Lock Screen">
        <Card>
          <SwitchRow
            label="Show medication names"
            description="Anyone who can see your notifications could read them."
            value={preferences.get(SHOWS_MEDICATION_NAMES_KEY)}
            onChange={(value) => preferences.set(SHOWS_MEDICATION_NAMES_KEY, value)}
          />
        </Card>
        <Footnote>
          Reminders use what this iPhone knew at its last sync, so someone may have recorded a dose
          since. Open the app every few days to keep them coming.
        </Footnote>
      </Section>
    </Screen>
  );
});
