import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { removeBinderPhoto, restoreBinderPhoto, setBinderPhoto } from '../services/binderPhoto';
import { usePlatform } from '../ui/PlatformContext';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { BinderAvatar } from './BinderAvatar';
import { useBinderStore } from './BinderContext';
import { usePickerFeedback } from './usePickerFeedback';
import { useWriteFeedback } from './useWriteFeedback';

const AVATAR_SIZE = 88;
const LAYOUT = { alignSelf: 'center', alignItems: 'center', gap: SPACING.sm } as const;
const SOURCE_ACTIONS = [
  { value: 'camera', label: 'Take a photo' },
  { value: 'photos', label: 'Choose a photo' },
] as const;
const REMOVE_ACTION = { value: 'remove', label: 'Remove photo', isDestructive: true } as const;

/** The photo of the person cared for. A change is saved at once, apart from any enclosing form. */
export const BinderPhotoField = observer(function BinderPhotoField() {
  const binderStore = useBinderStore();
  const platform = usePlatform();
  const { dialogs, pickers, toasts } = platform;
  const reportPick = usePickerFeedback();
  const reportWrite = useWriteFeedback();
  const { photoId } = binderStore.binder;

  const pickPhoto = async (source: 'camera' | 'photos') => {
    const pick =
      source === 'camera' ? pickers.takePhoto('portrait') : pickers.pickPhoto('portrait');
    const file = reportPick(source, await pick);
    if (!file) return;
    const result = await setBinderPhoto(platform, binderStore, file);
    if (result.kind !== 'damaged') reportWrite(result);
    else toasts.show({ message: 'That photo couldn’t be read. Try another one.', isError: true });
  };

  const removePhoto = () => {
    if (photoId === null || !reportWrite(removeBinderPhoto(binderStore))) return;
    const restorePhoto = () => reportWrite(restoreBinderPhoto(binderStore, photoId));
    toasts.show({ message: 'Photo removed', action: { label: 'Undo', onPress: restorePhoto } });
  };

  const chooseAction = async () => {
    const choice = await dialogs.showActionSheet({
      title: `Photo of ${binderStore.binder.name}`,
      actions: [...SOURCE_ACTIONS, ...(photoId === null ? [] : [REMOVE_ACTION])],
      cancelLabel: 'Cancel',
    });
    if (choice === 'remove') removePhoto();
    else if (choice !== null) await pickPhoto(choice);
  };

  const avatar = <BinderAvatar size={AVATAR_SIZE} />;
  if (!binderStore.canEdit) return <View style={LAYOUT}>{avatar}</View>;
  const label = photoId === null ? 'Add photo' : 'Change photo';
  return (
    <Pressable label={label} onPress={() => void chooseAction()} style={LAYOUT}>
      {avatar}
      <Text variant="secondaryStrong" color="accent" isCentered>
        {label}
      </Text>
    </Pressable>
  );
});
