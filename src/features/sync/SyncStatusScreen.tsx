import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { ConflictCard } from '../../components/ConflictCard';
import { useSession } from '../../components/ServicesContext';
import { SyncProblemNotice } from '../../components/SyncProblemNotice';
import { describeUnreadableRecords } from '../../components/syncText';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useSyncStatus } from '../../components/useSyncStatus';
import { listOpenConflicts } from '../../store/conflicts';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Footnote, Section } from '../../ui/Section';
import { RejectedChangesSection } from './RejectedChangesSection';
import { SyncSummaryCard } from './SyncSummaryCard';

export const SyncStatusScreen = observer(function SyncStatusScreen() {
  const binderStore = useBinderStore();
  const { sync } = useSession();
  const status = useSyncStatus(binderStore);
  const { problem, firstDownload, unreadableRecordCount } = status;
  const conflicts = listOpenConflicts(binderStore);
  const { isOwner, binder } = binderStore;
  const ownerText = isOwner ? 'your' : `${binderStore.getMemberName(binder.ownerMemberId)}’s`;

  return (
    <Screen title="iCloud sync" onRefresh={() => sync.syncNow()}>
      <SyncSummaryCard status={status} />
      {problem && !firstDownload && <SyncProblemNotice problem={problem} />}
      {unreadableRecordCount > 0 && (
        <Notice icon={CloudAlert} {...describeUnreadableRecords(unreadableRecordCount)} />
      )}
      <RejectedChangesSection />
      {conflicts.length > 0 && (
        <Section title="To settle">
          {conflicts.map((conflict) => (
            <ConflictCard key={conflict.id} conflict={conflict} />
          ))}
        </Section>
      )}
      <TimeZoneNote />
      <Footnote>
        This binder syncs through {ownerText} iCloud. It works without a connection, and changes are
        sent when you’re back online.
      </Footnote>
    </Screen>
  );
});
