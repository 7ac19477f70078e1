import type { PickResult } from '../platform/media';
import { usePlatform } from '../ui/PlatformContext';

const SOURCE_NAMES = {
  camera: 'the camera',
  photos: 'your photos',
  files: 'your files',
  contacts: 'your contacts',
};

type PickerSource = keyof typeof SOURCE_NAMES;

/** Returns a function that gives a picker's value, or null after explaining a denial or failure. */
export function usePickerFeedback(): <Value>(
  source: PickerSource,
  result: PickResult<Value>,
) => Value | null {
  const { links, toasts } = usePlatform();
  return (source, result) => {
    if (result.kind === 'permissionDenied') {
      toasts.show({
        message: `To use ${SOURCE_NAMES[source]}, allow access in Settings.`,
        isError: true,
        action: { label: 'Open Settings', onPress: () => void links.openAppSettings() },
      });
    } else if (result.kind === 'failed') {
      toasts.show({
        message: `We couldn’t get that from ${SOURCE_NAMES[source]}. Please try again.`,
        isError: true,
      });
    }
    return result.kind === 'picked' ? result.value : null;
  };
}
