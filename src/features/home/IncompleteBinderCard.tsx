import { observer } from 'mobx-react-lite';

import { BinderAvatar } from '../../components/BinderAvatar';
import { BinderProvider } from '../../components/BinderContext';
import { DownloadProgress } from '../../components/DownloadProgress';
import { EmergencyPacketButton } from '../../components/EmergencyPacketButton';
import { useAppNavigation } from '../../components/routes';
import { useSyncStatus } from '../../components/useSyncStatus';
import type { BinderStore } from '../../store/BinderStore';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { CardPanel } from './CardPanel';

/** A binder whose first download is unfinished, or whose `binder` record is unreadable. */
export const IncompleteBinderCard = observer(function IncompleteBinderCard({
  binderStore,
}: {
  binderStore: BinderStore;
}) {
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { firstDownload, problem } = useSyncStatus(binderStore);
  const { binderId, isReady, isOwner } = binderStore;
  const name = isReady ? binderStore.binder.name : null;

  return (
    <Card>
      <HorizontalStack gap="lg">
        {isReady && !isLargeText && (
          <BinderProvider binderStore={binderStore}>
            <BinderAvatar size={68} />
          </BinderProvider>
        )}
        <Text variant="heading">{name ?? (isOwner ? 'Your binder' : 'A shared binder')}</Text>
      </HorizontalStack>
      {firstDownload ? (
        <CardPanel>
          <DownloadProgress recordCount={firstDownload.recordCount} problem={problem} />
        </CardPanel>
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
