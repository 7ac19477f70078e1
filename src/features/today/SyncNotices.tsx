import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { ConflictCard } from '../../components/ConflictCard';
import { useAppNavigation } from '../../components/routes';
import { useServices, useSession } from '../../components/ServicesContext';
import { SyncProblemNotice } from '../../components/SyncProblemNotice';
import { describeUnreadableRecords, formatLastSync } from '../../components/syncText';
import { useRequest } from '../../components/useRequest';
import { useSustainedCondition } from '../../components/useSustainedCondition';
import { useSyncStatus } from '../../components/useSyncStatus';
import { hasOtherMembers, isSyncStale } from '../../domain/syncFreshness';
import { formatCount } from '../../domain/text';
import { listOpenConflicts } from '../../store/conflicts';
import { listRejectedChanges } from '../../store/rejectedChanges';
import type { SyncProblem } from '../../sync/syncStatus';
import { Notice } from '../../ui/Notice';

const STALE_DATA_MESSAGE = 'Doses and notes that others recorded since then aren’t shown yet.';

/** After these problems the device still receives other members' changes, or has none to receive. */
const SEND_ONLY_PROBLEMS: SyncProblem['kind'][] = [
  'quotaExceeded',
  'refusedRecords',
  'zoneMissing',
];

/** Shows only the highest-priority state. The iCloud sync screen shows them all. */
const PrimarySyncNotice = observer(function PrimarySyncNotice({
  minorConflictCount,
}: {
  minorConflictCount: number;
}) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const { sync } = useSession();
  const retry = useRequest(() => sync.syncNow());
  const { problem, firstDownload, lastSyncedAt, unreadableRecordCount } =
    useSyncStatus(binderStore);
  const isShared = hasOtherMembers(binderStore.listRecords('member'));
  const isStale = useSustainedCondition(isShared && isSyncStale(lastSyncedAt, device.nowMs));
  const rejectedChangeCount = listRejectedChanges(binderStore).length;
  const lastSyncText = formatLastSync(lastSyncedAt, display);
  const createReviewAction = (subject: string) => ({
    label: 'Review',
    accessibilityLabel: `Review ${subject}`,
    onPress: () => navigation.navigate('SyncStatus', { binderId: binderStore.binderId }),
  });

  if (firstDownload) {
    return (
      <Notice
        icon={CloudDownload}
        title={problem ? 'This binder is only partly downloaded' : 'Still downloading this binder'}
        message="Some medications, doses and notes aren’t shown yet."
        actions={[createReviewAction('the download')]}
      />
    );
  }
  if (problem && problem.kind !== 'busy') {
    const mayMissChanges = isShared && !SEND_ONLY_PROBLEMS.includes(problem.kind);
    const staleDataText = mayMissChanges ? `${lastSyncText}. ${STALE_DATA_MESSAGE}` : undefined;
    return <SyncProblemNotice problem={problem} staleDataText={staleDataText} />;
  }
  if (isStale) {
    return (
      <Notice
        icon={CloudAlert}
        title={lastSyncText}
        message={STALE_DATA_MESSAGE}
        actions={[{ label: retry.isRunning ? 'Syncing…' : 'Sync now', onPress: retry.run }]}
      />
    );
  }
  if (rejectedChangeCount > 0) {
    return (
      <Notice
        icon={Undo2}
        title={`${formatCount(rejectedChangeCount, 'change')} couldn’t be saved`}
        message="What you entered is kept on this iPhone, so you can pass it on."
        actions={[createReviewAction('changes that couldn’t be saved')]}
      />
    );
  }
  if (unreadableRecordCount > 0) {
    return <Notice icon={CloudAlert} {...describeUnreadableRecords(unreadableRecordCount)} />;
  }
  if (minorConflictCount === 0 || !binderStore.canEdit) return null;
  return (
    <Notice
      icon={Split}
      tone="blue"
      title={`${formatCount(minorConflictCount, 'detail has', 'details have')} two versions`}
      actions={[createReviewAction('details with two versions')]}
    />
  );
});

/** Today's sync state: every urgent conflict, and at most one other notice. */
export const SyncNotices = observer(function SyncNotices() {
  const conflicts = listOpenConflicts(useBinderStore());
  const urgentConflicts = conflicts.filter(({ isUrgent }) => isUrgent);
  return (
    <>
      {urgentConflicts.map((conflict) => (
        <ConflictCard key={conflict.id} conflict={conflict} />
      ))}
      <PrimarySyncNotice minorConflictCount={conflicts.length - urgentConflicts.length} />
    </>
  );
});
