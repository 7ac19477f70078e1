import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';

import { useServices, useSession } from '../../components/ServicesContext';
import { ACCOUNT_PROBLEM_TEXTS } from '../../components/syncText';
import { formatCount } from '../../domain/text';
import type { AccountSwitchNotice } from '../../services/AccountService';
import {
  dismissRemovalNotice,
  listRemovalNotices,
  type RemovalNotice,
} from '../../store/removalNotices';
import { Notice } from '../../ui/Notice';

function formatRemovalMessage({ unsentChangeCount }: RemovalNotice): string {
  const message = 'Its owner removed you or deleted it, so it was erased from this iPhone.';
  return unsentChangeCount === 0
    ? message
    : `${message} ${formatCount(unsentChangeCount, 'change')} you made couldn’t be sent first.`;
}

function formatSwitchMessage({ binderCount, unsentChangeCount }: AccountSwitchNotice): string {
  const unsentText =
    unsentChangeCount > 0 ? `, with ${formatCount(unsentChangeCount, 'change')} not sent yet` : '';
  const binderText = binderCount === 1 ? 'binder' : formatCount(binderCount, 'binder');
  return `Sign back in to the earlier account in the Settings app to see its ${binderText}${unsentText}. Nothing was erased.`;
}

export const HomeSyncNotices = observer(function HomeSyncNotices() {
  const { account } = useServices();
  const { store, sync } = useSession();
  const { switchNotice } = account;
  const { problem } = sync;
  const needsAction = problem !== null && problem !== 'offline' && problem !== 'busy';

  return (
    <>
      {needsAction && <Notice icon={CloudAlert} {...ACCOUNT_PROBLEM_TEXTS[problem]} />}
      {switchNotice && (
        <Notice
          icon={Users}
          title="This iPhone now uses another iCloud account"
          message={formatSwitchMessage(switchNotice)}
          onDismiss={() => account.dismissSwitchNotice()}
        />
      )}
      {listRemovalNotices(store).map((notice) => (
        <Notice
          key={notice.binderId}
          icon={UserX}
          title={`The binder for ${notice.binderName} is no longer shared with you`}
          message={formatRemovalMessage(notice)}
          onDismiss={() => dismissRemovalNotice(store, notice.binderId)}
        />
      ))}
    </>
  );
});
