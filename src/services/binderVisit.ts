import { reaction, when } from 'mobx';

import type { Unsubscribe } from '../platform/subscription';
import { findActivityCursor, markActivityViewed } from '../store/activity';
import type { BinderStore } from '../store/BinderStore';
import { SYNC_PROGRESS_KEY } from '../store/syncProgress';
import type { DeviceMonitor } from './DeviceMonitor';
import { findActivitySummary } from './todayPrompt';

/**
 * Runs while the binder is open. The first complete copy on this device counts as viewed. After
 * that, leaving the app moves the cursor only when no activity is waiting to be read.
 */
export function trackBinderVisit(binderStore: BinderStore, device: DeviceMonitor): Unsubscribe {
  const disposeWhen = when(
    () => !binderStore.localValues.get(SYNC_PROGRESS_KEY).isFirstDownloadPending,
    () => {
      if (!findActivityCursor(binderStore)) markActivityViewed(binderStore);
    },
  );
  const disposeReaction = reaction(
    () => device.state.isForeground,
    (isForeground) => {
      if (isForeground || findActivitySummary(binderStore, device.nowMs) !== null) return;
      markActivityViewed(binderStore);
    },
  );
  return () => {
    disposeWhen();
    disposeReaction();
  };
}
