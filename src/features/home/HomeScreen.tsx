import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';

import { AddButton } from '../../components/AddButton';
import { BinderProvider } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import { useTierGate } from '../../components/useTierGate';
import type { BinderStore } from '../../store/BinderStore';
import { SYNC_PROGRESS_KEY } from '../../store/syncProgress';
import { IconButton, TextButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { VerticalStack } from '../../ui/Stack';
import { BinderCard } from './BinderCard';
import { HomeEmptyState } from './HomeEmptyState';
import { HomeSyncNotices } from './HomeSyncNotices';
import { IncompleteBinderCard } from './IncompleteBinderCard';

function isDownloadComplete({ isReady, localValues }: BinderStore): boolean {
  return isReady && !localValues.get(SYNC_PROGRESS_KEY).isFirstDownloadPending;
}

export const HomeScreen = observer(function HomeScreen() {
  const navigation = useAppNavigation();
  const runWithinTier = useTierGate();
  const { store, sync } = useSession();
  const binderStores = store
    .listBinders()
    .sort((first, second) => Number(first.isArchived) - Number(second.isArchived));
  const addBinder = () =>
    runWithinTier({ limit: 'binders' }, () => navigation.navigate('CreateBinder'));

  return (
    <Screen
      title="Binders"
      barLeft={
        <IconButton
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      barRight={<AddButton label="Add binder" onPress={addBinder} />}
      onRefresh={() => sync.syncNow()}
    >
      <HomeSyncNotices />
      {binderStores.map((binderStore) =>
        isDownloadComplete(binderStore) ? (
          <BinderProvider key={binderStore.binderId} binderStore={binderStore}>
            <BinderCard />
          </BinderProvider>
        ) : (
          <IncompleteBinderCard key={binderStore.binderId} binderStore={binderStore} />
        ),
      )}
      {binderStores.length === 0 && <HomeEmptyState onCreate={addBinder} />}
      <VerticalStack gap="sm">
        <TextButton
          label="Join with an invitation link"
          isCentered
          onPress={() => navigation.navigate('JoinBinder')}
        />
        {binderStores.length === 0 && (
          <TextButton
            label="Restore from a backup"
            isCentered
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        )}
      </VerticalStack>
    </Screen>
  );
});
