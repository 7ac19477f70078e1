import { presentContactPickerAsync } from 'expo-contacts/legacy';
import { getDocumentAsync } from 'expo-document-picker';
import ImageCropPicker from 'react-native-image-crop-picker';

import { createPickers } from './pickers';

jest.mock('expo-contacts/legacy', () => ({ presentContactPickerAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('react-native-image-crop-picker', () => ({
  cleanSingle: jest.fn(),
  openCamera: jest.fn(),
  openCropper: jest.fn(),
  openPicker: jest.fn(),
}));

const pickers = createPickers({ recordStart: jest.fn(), waitUntilIdle: jest.fn() });

test('converts a photo path to a percent-encoded file URI', async () => {
  ImageCropPicker.openPicker.mockResolvedValue({ path: '/My Files/a.jpg', size: 5 });

  const { value } = await pickers.pickPhoto('page');

  expect(value).toMatchObject({ uri: 'file:///My%20Files/a.jpg', byteCount: 5 });
});

describe('takePhoto', () => {
  beforeEach(() => {
    ImageCropPicker.cleanSingle.mockReset();
    ImageCropPicker.openCamera.mockResolvedValue({ path: '/original.jpg', size: 9 });
    ImageCropPicker.openCropper.mockResolvedValue({ path: '/cropped.jpg', size: 5 });
  });

  test('crops in a separate call', async () => {
    const { value } = await pickers.takePhoto('page');

    expect(ImageCropPicker.openCamera.mock.lastCall[0].cropping).toBeUndefined();
    expect(ImageCropPicker.openCropper.mock.lastCall[0].path).toBe('/original.jpg');
    expect(value.uri).toBe('file:///cropped.jpg');
  });

  test('reports a canceled crop', async () => {
    ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

    expect(await pickers.takePhoto('page')).toEqual({ kind: 'canceled' });
  });

  test('deletes the uncropped photo after a canceled crop', async () => {
    ImageCropPicker.openCropper.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });

    await pickers.takePhoto('page');

    expect(ImageCropPicker.cleanSingle).toHaveBeenCalledWith('/original.jpg');
  });

  test('returns the crop when deleting the uncropped photo fails', async () => {
    ImageCropPicker.cleanSingle.mockRejectedValue({ code: 'E_ERROR_WHILE_CLEANING_FILES' });

    expect((await pickers.takePhoto('page')).kind).toBe('picked');
  });
});

test('crops a page freely at page resolution', async () => {
  await pickers.pickPhoto('page');

  expect(ImageCropPicker.openPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ freeStyleCropEnabled: true, width: 2100, height: 2800 }),
  );
});

test.each([
  ['E_PICKER_CANCELLED', 'canceled'],
  ['E_NO_CAMERA_PERMISSION', 'permissionDenied'],
  ['E_NO_LIBRARY_PERMISSION', 'permissionDenied'],
  ['E_CANNOT_SAVE_IMAGE', 'failed'],
])('maps %s to %s', async (code, kind) => {
  ImageCropPicker.openPicker.mockRejectedValue({ code });

  expect(await pickers.pickPhoto('portrait')).toEqual({ kind });
});

test('returns the system copy of a file without making another', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///a.zip', name: 'a.zip', size: 9 }],
  });

  const { value } = await pickers.pickFile('backup');

  expect(value).toEqual({ uri: 'file:///a.zip', name: 'a.zip', byteCount: 9 });
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
});

test('reports a canceled file picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickFile('document')).toEqual({ kind: 'canceled' });
});

test('reports a canceled contact picker', async () => {
  presentContactPickerAsync.mockResolvedValue(undefined);

  expect(await pickers.pickContact()).toEqual({ kind: 'canceled' });
});

test('names a business contact by its company', async () => {
  presentContactPickerAsync.mockResolvedValue({ company: 'Elm Pharmacy' });

  expect((await pickers.pickContact()).value).toEqual({ name: 'Elm Pharmacy', phoneNumbers: [] });
});

test('keeps an unlabeled phone number', async () => {
  presentContactPickerAsync.mockResolvedValue({ name: 'Ann', phoneNumbers: [{ number: '555' }] });

  expect((await pickers.pickContact()).value.phoneNumbers).toEqual([{ label: '', number: '555' }]);
});
