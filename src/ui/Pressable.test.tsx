import { fireEvent, render, screen } from '@testing-library/react-native';

import { FakeToasts } from '../../test/fakes/FakeToasts';
import { PlatformContext } from './PlatformContext';
import { Pressable } from './Pressable';

afterEach(() => jest.restoreAllMocks());

test('reports a full disk instead of throwing from a press handler', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const toasts = new FakeToasts();
  const throwDiskFullError = () => {
    throw new Error('database or disk is full');
  };
  await render(
    <PlatformContext value={{ toasts }}>
      <Pressable label="Save" onPress={throwDiskFullError} />
    </PlatformContext>,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(toasts.visibleToast.get().message).toMatch(/storage is full/);
});
