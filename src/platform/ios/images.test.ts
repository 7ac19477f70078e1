import { ImageManipulator } from 'expo-image-manipulator';

import { createImages } from './images';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const options = { maxEdgePx: 2000, quality: 0.7 };

function createFixture() {
  const saved = { uri: 'file:///b.jpg', width: 1500, height: 2000 };
  const image = { saveAsync: jest.fn(async () => saved), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('encodes within maxEdgePx at the given quality', async () => {
  const { image } = createFixture();

  const jpeg = await createImages().encodeJpeg('file:///a.heic', options);

  expect(ImageManipulator.manipulate.mock.lastCall[1]).toEqual({ maxWidth: 2000, maxHeight: 2000 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(jpeg).toEqual({ uri: 'file:///b.jpg', widthPx: 1500, heightPx: 2000 });
});

test('releases native bitmaps when saving fails', async () => {
  const { image, context } = createFixture();
  image.saveAsync.mockRejectedValue(new Error('out of space'));

  await expect(createImages().encodeJpeg('file:///a.heic', options)).rejects.toThrow('space');

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
