import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';

import { createToasts } from './toasts';

jest.mock('react-native-screens', () => ({
  FullWindowOverlay: jest.requireActual('react-native').View,
}));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 34 }) }));
jest.useFakeTimers();

const undoRequest = { message: 'Note deleted', action: { label: 'Undo', onPress: jest.fn() } };

async function showToast(request) {
  const { toasts, ToastHost } = createToasts();
  await render(<ToastHost renderToast={({ message }) => <Text>{message}</Text>} />);
  await act(async () => toasts.show(request));
  return toasts;
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('announces the message', async () => {
  await showToast({ message: 'Saved' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

test('hides a toast with an action after eight seconds', async () => {
  await showToast(undoRequest);

  await advanceTime(7_999);
  expect(screen.getByText('Note deleted')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByText('Note deleted')).toBeNull();
});

test('keeps a toast longer under VoiceOver', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await showToast(undoRequest);

  await advanceTime(20_000);

  expect(screen.getByText('Note deleted')).toBeOnTheScreen();
});

test('does not hide a toast on the timer of the one that it replaced', async () => {
  const toasts = await showToast({ message: 'Saved' });
  await act(async () => toasts.show(undoRequest));

  await advanceTime(5_000);

  expect(screen.getByText('Note deleted')).toBeOnTheScreen();
});

test('appears above a keyboard that is already open', async () => {
  jest.spyOn(Keyboard, 'metrics').mockReturnValue({ height: 300 });

  await showToast({ message: 'Saved' });

  expect(screen.getByText('Saved').parent).toHaveStyle({ bottom: 312 });
});
