import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { useTimeDisplay } from '../../components/BinderContext';
import { DownloadProgress } from '../../components/DownloadProgress';
import { useServices, useSession } from '../../components/ServicesContext';
import { formatImageCount, formatLastSync } from '../../components/syncText';
import { useRequest } from '../../components/useRequest';
import { isSyncStale } from '../../domain/syncFreshness';
import { formatCount } from '../../domain/text';
import type { SyncStatus } from '../../sync/syncStatus';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

function describeSyncStatus(
  { pendingChangeCount, problem, lastSyncedAt }: SyncStatus,
  nowMs: number,
) {
  if (pendingChangeCount > 0) {
    const title = `${formatCount(pendingChangeCount, 'change')} waiting to send`;
    return { title, icon: CloudUpload, tone: 'warning' } as const;
  }
  if (problem !== null || lastSyncedAt === null || isSyncStale(lastSyncedAt, nowMs)) {
    return { title: 'May be out of date', icon: CloudOff, tone: 'warning' } as const;
  }
  return { title: 'Up to date', icon: CloudCheck, tone: 'accent' } as const;
}

export const SyncSummaryCard = observer(function SyncSummaryCard({
  status,
}: {
  status: SyncStatus;
}) {
  const display = useTimeDisplay();
  const { isLargeText } = useTheme();
  const { sync } = useSession();
  const manualSync = useRequest(() => sync.syncNow());
  const { title, icon, tone } = describeSyncStatus(status, useServices().device.nowMs);
  const { firstDownload, lastSyncedAt, missingAssetCount, problem } = status;

  return (
    <Card>
      {firstDownload ? (
        <DownloadProgress recordCount={firstDownload.recordCount} problem={problem} />
      ) : (
        <HorizontalStack gap="md" accessible>
          {!isLargeText && <IconTile icon={icon} tone={tone} size={52} />}
          <View style={{ flex: 1 }}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatLastSync(lastSyncedAt, display)}
            </Text>
            {missingAssetCount > 0 && (
              <Text variant="secondary" color="warning">
                {formatImageCount(missingAssetCount)} not downloaded yet
              </Text>
            )}
          </View>
        </HorizontalStack>
      )}
      <Button
        label="Sync now"
        icon={RefreshCw}
        variant="secondary"
        isCompact
        isBusy={manualSync.isRunning}
        onPress={manualSync.run}
      />
    </Card>
  );
});
