import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';

import { AddButton } from '../../components/AddButton';
import { BinderProvider } from '../../components/BinderContext';
import { HomeSyncNotices } from '../../components/HomeSyncNotices';
import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import { useTierGate } from '../../components/useTierGate';
import { IconButton, TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { VerticalStack } from '../../ui/Stack';
import { BinderCard } from './BinderCard';

export const HomeScreen = observer(function HomeScreen() {
  const navigation = useAppNavigation();
  const runWithinTier = useTierGate();
  const binderStores = useSession()
    .store.listReadyBinders()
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
    >
      <HomeSyncNotices />
      {binderStores.map((binderStore) => (
        <BinderProvider key={binderStore.binderId} binderStore={binderStore}>
          <BinderCard />
        </BinderProvider>
      ))}
      {binderStores.length === 0 && (
        <EmptyState
          title="No binders yet"
          message="A binder keeps one person’s medications, notes and papers where the whole family can find them."
          action={{ label: 'Create a binder for someone you care for', onPress: addBinder }}
        />
      )}
      <VerticalStack gap="xs">
        <TextButton
          label="Join with an invitation link"
          onPress={() => navigation.navigate('JoinBinder')}
        />
        {binderStores.length === 0 && (
          <TextButton
            label="Restore from a backup"
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        )}
      </VerticalStack>
    </Screen>
  );
});
