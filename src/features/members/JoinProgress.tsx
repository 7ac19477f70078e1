import { CommonActions } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';

import { DownloadProgress } from '../../components/DownloadProgress';
import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import type { Role } from '../../domain/records/binder';
import type { JoinResult } from '../../sync/JoinService';
import { Announcement } from '../../ui/Announcement';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { describeJoinFailure } from './sharingText';

export type JoinSuccess = Extract<JoinResult, { binderId: string }>;

const ROLE_MESSAGES: Record<Role, string> = {
  owner: 'You own this binder. Send the link to the person you invited.',
  editor: 'You can check off doses, write notes and make changes.',
  viewer: 'You can read everything and share the emergency packet.',
};

/** Shows the progress of the first download after an invitation is accepted. */
export const JoinProgress = observer(function JoinProgress({ result }: { result: JoinSuccess }) {
  const navigation = useAppNavigation();
  const { store, sync } = useSession();
  const { binderId } = result;
  const binderStore = store.findBinder(binderId);

  const openBinder = () => {
    const homeRoute = { name: 'Home', key: navigation.getState().routes[0]?.key };
    const binderRoute = { name: 'BinderTabs', params: { binderId, screen: 'Today' } };
    navigation.dispatch(CommonActions.reset({ routes: [homeRoute, binderRoute] }));
  };

  const renderContent = () => {
    if (!binderStore) {
      return (
        <EmptyState icon={Link} tone="warning" {...describeJoinFailure({ kind: 'linkExpired' })} />
      );
    }
    const { firstDownload, problem } = sync.getStatus(binderStore);
    if (firstDownload || !binderStore.isReady) {
      return (
        <EmptyState
          icon={CloudDownload}
          tone="blue"
          title="Getting the binder"
          message="A long history can take a few minutes. You can close this, and it continues while the app is open."
        >
          <Card>
            <DownloadProgress recordCount={firstDownload?.recordCount ?? 0} problem={problem} />
          </Card>
        </EmptyState>
      );
    }
    const titlePrefix = result.kind === 'joined' ? 'You’ve joined' : 'You already have';
    const title = `${titlePrefix} the binder for ${binderStore.binder.name}`;
    return (
      <EmptyState
        icon={Check}
        title={title}
        message={ROLE_MESSAGES[binderStore.access.role]}
        action={{ label: 'Go to the binder', onPress: openBinder }}
      >
        <Announcement message={title} />
      </EmptyState>
    );
  };

  return (
    <Sheet title="Join a binder" closeLabel="Close">
      {renderContent()}
    </Sheet>
  );
});
