import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import { formatCount } from '../../domain/text';
import { listRejectedChanges } from '../../store/rejectedChanges';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ConnectionNotice } from './ConnectionNotice';
import { useBinderRemoval } from './useBinderRemoval';

export const LeaveBinderScreen = observer(function LeaveBinderScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { sync } = useSession();
  const { binderId, binder, isOwner } = binderStore;
  const removal = useBinderRemoval({
    actionName: 'Leaving a binder',
    successMessage: `You left the binder for ${binder.name}`,
    removeBinder: () => sync.members.leaveBinder(binderStore),
  });
  if (isOwner) {
    return (
      <Screen>
        <EmptyState
          title="You own this binder"
          message="It’s stored in your iCloud, so you can’t leave without deleting it."
        />
      </Screen>
    );
  }

  const ownerName = binderStore.getMemberName(binder.ownerMemberId);
  const unsentChangeCount =
    sync.getStatus(binderStore).pendingChangeCount + listRejectedChanges(binderStore).length;
  return (
    <Screen>
      <ConnectionNotice actionName="Leaving a binder" />
      {unsentChangeCount > 0 && (
        <Notice
          icon={CloudUpload}
          title={`${formatCount(unsentChangeCount, 'change')} not sent yet`}
          message="Anything that iCloud doesn’t accept before you leave is lost."
          actions={[
            {
              label: 'Review',
              accessibilityLabel: 'Review unsent changes',
              onPress: () => navigation.navigate('SyncStatus', { binderId }),
            },
          ]}
        />
      )}
      <EmptyState
        icon={LogOut}
        tone="warning"
        title={`Leave the binder for ${binder.name}?`}
        message={`It’s erased from this iPhone, and its reminders stop. What you recorded stays for the family. To come back, ask ${ownerName} for a new invitation.`}
        action={{
          label: 'Leave this binder',
          variant: 'danger',
          isBusy: removal.isRunning,
          onPress: removal.run,
        }}
      />
    </Screen>
  );
});
