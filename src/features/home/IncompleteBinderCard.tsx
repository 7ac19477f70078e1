import { observer } from 'mobx-react-lite';

import { DownloadProgress } from '../../components/DownloadProgress';
import { EmergencyPacketButton } from '../../components/EmergencyPacketButton';
import { useAppNavigation } from '../../components/routes';
import { useSyncStatus } from '../../components/useSyncStatus';
import type { BinderStore } from '../../store/BinderStore';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

/** A binder whose first download is unfinished, or whose `binder` record is unreadable. */
export const IncompleteBinderCard = observer(function IncompleteBinderCard({
  binderStore,
}: {
  binderStore: BinderStore;
}) {
  const navigation = useAppNavigation();
  const { firstDownload, problem } = useSyncStatus(binderStore);
  const { binderId, isReady, isOwner } = binderStore;
  const name = isReady ? binderStore.binder.name : null;

  return (
    <Card>
      <Text variant="heading">{name ?? (isOwner ? 'Your binder' : 'A shared binder')}</Text>
      {firstDownload ? (
        <DownloadProgress recordCount={firstDownload.recordCount} problem={problem} />
      ) : (
        <Text color="textSecondary">
          This binder can’t be opened yet. Update the app, and open it on the iPhone that made the
          binder so that it can finish uploading.
        </Text>
      )}
      {name !== null && (
        <>
          <Button
            label="Open what’s here so far"
            accessibilityLabel={`Open binder for ${name}, still downloading`}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('BinderTabs', { binderId, screen: 'Today' })}
          />
          <EmergencyPacketButton
            binderId={binderId}
            accessibilityLabel={`Emergency packet for ${name}`}
            variant="danger"
            isCompact
          />
        </>
      )}
    </Card>
  );
});
