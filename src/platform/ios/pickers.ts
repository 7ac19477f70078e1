import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import ImageCropPicker, { type Image } from 'react-native-image-crop-picker';

import type { PickedContact, PickedFile, Pickers, PickResult } from '../media';
import { getErrorCode } from './errorCode';
import type { ModalTransitions } from './ModalTransitions';

const PHOTO_OPTIONS = { mediaType: 'photo', compressImageQuality: 0.92 } as const;
const CROPPER_OPTIONS = { ...PHOTO_OPTIONS, cropping: true, cropperChooseText: 'Done' } as const;

/** `width` and `height` bound the output and set the initial crop; 3:4 is the camera's frame. */
const CROP_OPTIONS = {
  page: { ...CROPPER_OPTIONS, width: 2100, height: 2800, freeStyleCropEnabled: true },
  portrait: { ...CROPPER_OPTIONS, width: 1024, height: 1024, freeStyleCropEnabled: false },
};

const MIME_TYPES = {
  document: ['image/jpeg', 'image/png', 'image/heic', 'image/heif', 'application/pdf'],
  backup: ['application/zip'],
};

function classifyError(error: unknown): PickResult<never> {
  switch (getErrorCode(error)) {
    case 'E_PICKER_CANCELLED':
      return { kind: 'canceled' };
    case 'E_NO_CAMERA_PERMISSION':
    case 'E_NO_LIBRARY_PERMISSION':
      return { kind: 'permissionDenied' };
    default:
      return { kind: 'failed' };
  }
}

/** The crop picker returns a file system path, not a URI. */
function convertPhoto({ path, size }: Image): PickedFile {
  return { uri: `file://${encodeURI(path)}`, name: 'Photo.jpg', byteCount: size };
}

/** With `cropping`, `openCamera` never settles when the user cancels the crop. `openCropper` does. */
async function presentCamera(cropMode: keyof typeof CROP_OPTIONS): Promise<PickedFile> {
  const { path } = await ImageCropPicker.openCamera(PHOTO_OPTIONS);
  try {
    return convertPhoto(await ImageCropPicker.openCropper({ ...CROP_OPTIONS[cropMode], path }));
  } finally {
    await Promise.allSettled([ImageCropPicker.cleanSingle(path)]);
  }
}

async function presentFilePicker(mimeTypes: string[]): Promise<PickedFile | null> {
  // iOS already copies the file into the temporary directory; a cache copy would leave that behind.
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: false });
  const asset = assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? 0 } : null;
}

/** Only this picker returns the selected contact's fields without address book permission. */
async function presentContactPicker(transitions: ModalTransitions): Promise<PickedContact | null> {
  const contact = await presentContactPickerAsync();
  // The picker resolves as it starts to close, and the caller may present a sheet next.
  transitions.recordStart();
  await transitions.waitUntilIdle();
  if (!contact) return null;
  return {
    name: contact.name || contact.company || '',
    phoneNumbers: (contact.phoneNumbers ?? []).flatMap(({ label, number }) =>
      number ? [{ label: label ?? '', number }] : [],
    ),
  };
}

export function createPickers(transitions: ModalTransitions): Pickers {
  async function runPicker<Value>(
    present: () => Promise<Value | null>,
  ): Promise<PickResult<Value>> {
    await transitions.waitUntilIdle();
    try {
      const value = await present();
      return value === null ? { kind: 'canceled' } : { kind: 'picked', value };
    } catch (error) {
      return classifyError(error);
    }
  }

  return {
    takePhoto: (cropMode) => runPicker(() => presentCamera(cropMode)),
    pickPhoto: (cropMode) =>
      runPicker(() => ImageCropPicker.openPicker(CROP_OPTIONS[cropMode]).then(convertPhoto)),
    pickFile: (purpose) => runPicker(() => presentFilePicker(MIME_TYPES[purpose])),
    pickContact: () => runPicker(() => presentContactPicker(transitions)),
  };
}

/** Deletes the cropped photos that a terminated run left behind. */
export async function deleteTemporaryPhotos(): Promise<void> {
  await Promise.allSettled([ImageCropPicker.clean()]);
}
