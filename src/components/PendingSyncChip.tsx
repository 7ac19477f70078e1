import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';

import { formatCount } from '../domain/text';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { useTheme } from '../ui/theme';
import { BAR_MAX_SCALE } from '../ui/tokens';
import { useBinderStore } from './BinderContext';
import { useAppNavigation } from './routes';
import { useSustainedCondition } from './useSustainedCondition';
import { useSyncStatus } from './useSyncStatus';

/** Above this scale, a 375 pt bar cannot hold the binder's name, the label and a button. */
const MAX_FONT_SCALE_BESIDE_BUTTON = 1;

export const PendingSyncChip = observer(function PendingSyncChip({
  isBesideButton,
}: {
  isBesideButton: boolean;
}) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { fontScale } = useTheme();
  const { pendingChangeCount, problem } = useSyncStatus(binderStore);
  const isPending = pendingChangeCount > 0;
  const isSlow = useSustainedCondition(isPending);
  if (!isPending || (problem === null && !isSlow)) return null;

  const isIconOnly = isBesideButton && fontScale > MAX_FONT_SCALE_BESIDE_BUTTON;
  return (
    <Pressable
      label={`Pending sync, ${formatCount(pendingChangeCount, 'change')}`}
      onPress={() => navigation.navigate('SyncStatus', { binderId: binderStore.binderId })}
    >
      {isIconOnly ? (
        <IconTile icon={CloudUpload} tone="warning" size={40} />
      ) : (
        <Badge label="Pending sync" tone="warning" icon={CloudUpload} maxScale={BAR_MAX_SCALE} />
      )}
    </Pressable>
  );
});
