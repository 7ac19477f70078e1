import { observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, Animated, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import type { ToastRequest, Toasts } from '../feedback';
import type { NativeViews, ToastHostProps } from '../views';

const DURATION_MS = 4_000;
const ACTION_DURATION_MS = 8_000;
const READING_MS_PER_CHARACTER = 80;
const SCREEN_READER_DURATION_FACTOR = 3;
const FADE_DURATION_MS = 180;
const TAB_BAR_OFFSET_PT = 72;
const KEYBOARD_OFFSET_PT = 12;

function calculateDuration({ message, action, isError }: ToastRequest): number {
  const minimumMs = action || isError ? ACTION_DURATION_MS : DURATION_MS;
  return Math.max(minimumMs, message.length * READING_MS_PER_CHARACTER);
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function ToastOverlay({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useSyncExternalStore(
    subscribeToKeyboard,
    () => Keyboard.metrics()?.height ?? 0,
  );
  const bottom = Math.max(insets.bottom + TAB_BAR_OFFSET_PT, keyboardHeight + KEYBOARD_OFFSET_PT);
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const options = { toValue: 1, duration: FADE_DURATION_MS, useNativeDriver: true };
    Animated.timing(opacity, options).start();
  }, [opacity]);

  // A modal overlay, which is the default, hides the rest of the app from VoiceOver.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <Animated.View style={[styles.container, { bottom, opacity }]}>{children}</Animated.View>
    </FullWindowOverlay>
  );
}

export function createToasts(): { toasts: Toasts; ToastHost: NativeViews['ToastHost'] } {
  const visibleToast = observable.box<{ id: number; request: ToastRequest } | null>(null, {
    deep: false,
  });
  let lastToastId = 0;

  function hideToast(): void {
    runInAction(() => visibleToast.set(null));
  }

  async function scheduleHide(toastId: number, durationMs: number): Promise<void> {
    const isScreenReaderEnabled = await AccessibilityInfo.isScreenReaderEnabled();
    const delayMs = durationMs * (isScreenReaderEnabled ? SCREEN_READER_DURATION_FACTOR : 1);
    setTimeout(() => {
      if (toastId === lastToastId) hideToast();
    }, delayMs);
  }

  function showToast(request: ToastRequest): void {
    lastToastId += 1;
    runInAction(() => visibleToast.set({ id: lastToastId, request }));
    AccessibilityInfo.announceForAccessibilityWithOptions(request.message, { queue: true });
    void scheduleHide(lastToastId, calculateDuration(request));
  }

  // The overlay joins the window when it mounts, and a sheet presented later covers it.
  // Each toast therefore mounts a new overlay.
  const ToastHost = observer(function ToastHost({ renderToast }: ToastHostProps) {
    const toast = visibleToast.get();
    return toast && <ToastOverlay key={toast.id}>{renderToast(toast.request)}</ToastOverlay>;
  });

  return { toasts: { show: showToast, hide: hideToast }, ToastHost };
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
