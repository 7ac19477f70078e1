import Lock from 'lucide-react-native/icons/lock';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** Replaces a screen for a member who is not the owner. `actionText` follows "Only Anna can". */
export const OwnerOnlyScreen = observer(function OwnerOnlyScreen({
  actionText,
}: {
  actionText: string;
}) {
  const binderStore = useBinderStore();
  const ownerName = binderStore.getMemberName(binderStore.binder.ownerMemberId);
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        tone="blue"
        title="For the binder’s owner"
        message={`Only ${ownerName} can ${actionText}.`}
      />
    </Screen>
  );
});
