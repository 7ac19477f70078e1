import BellOff from 'lucide-react-native/icons/bell-off';
import { observer } from 'mobx-react-lite';

import { Notice } from '../ui/Notice';
import { useServices } from './ServicesContext';

export const NotificationsDeniedNotice = observer(function NotificationsDeniedNotice({
  onDismiss,
}: {
  onDismiss?: () => void;
}) {
  const { platform, reminders } = useServices();
  if (reminders.permission !== 'denied') return null;
  return (
    <Notice
      icon={BellOff}
      title="Reminders can’t reach you"
      message="Notifications are off for this app. You can allow them in the Settings app."
      actions={[{ label: 'Open Settings', onPress: () => void platform.links.openAppSettings() }]}
      onDismiss={onDismiss}
    />
  );
});
