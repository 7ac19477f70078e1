import Bell from 'lucide-react-native/icons/bell';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import { observer } from 'mobx-react-lite';

import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import type { AppearancePreference } from '../../platform/device';
import { APPEARANCE_KEY } from '../../services/preferences';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { listOptions } from '../../ui/options';
import { Screen } from '../../ui/Screen';
import { Footnote, Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';

const APPEARANCE_OPTIONS = listOptions<AppearancePreference>({
  system: 'System',
  light: 'Light',
  dark: 'Dark',
});

export const SettingsScreen = observer(function SettingsScreen() {
  const { navigate } = useAppNavigation();
  const { entitlement, preferences, reminders } = useServices();

  return (
    <Screen title="Settings">
      <RowGroup>
        <LinkRow
          title="Notifications"
          subtitle={
            reminders.permission === 'denied' ? 'Off for this app' : 'Dose and refill reminders'
          }
          icon={Bell}
          tone="warning"
          onPress={() => navigate('ReminderSettings')}
        />
        <LinkRow
          title="Subscription"
          subtitle={entitlement.tier === 'family' ? 'Family plan' : 'Free plan'}
          icon={HeartHandshake}
          tone="accent"
          onPress={() => navigate('Subscription')}
        />
      </RowGroup>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={preferences.get(APPEARANCE_KEY)}
          onChange={(appearance) => preferences.set(APPEARANCE_KEY, appearance)}
        />
        <Footnote>Text size follows your iPhone’s Display & Brightness settings.</Footnote>
      </Section>
      <Section title="Your information">
        <RowGroup>
          <LinkRow
            title="Restore from a backup"
            icon={HardDriveUpload}
            tone="violet"
            onPress={() => navigate('RestoreBackup')}
          />
          <LinkRow
            title="About and privacy"
            icon={Info}
            tone="blue"
            onPress={() => navigate('About')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
});
