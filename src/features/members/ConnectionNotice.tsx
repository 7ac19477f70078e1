import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';

import { useServices } from '../../components/ServicesContext';
import { Notice } from '../../ui/Notice';

/** Shown while the device is offline. `actionName` precedes "needs a connection". */
export const ConnectionNotice = observer(function ConnectionNotice({
  actionName,
}: {
  actionName: string;
}) {
  if (useServices().device.state.isOnline) return null;
  return (
    <Notice icon={CloudOff} title="You’re offline" message={`${actionName} needs a connection.`} />
  );
});
