import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from '..';
import { systemClock } from '../clock';
import type { Purchases } from '../purchases';
import { calendar } from './calendar';
import { createCloud } from './cloud';
import { databases } from './databases';
import { createDevice } from './device';
import { createDialogs } from './dialogs';
import { createFiles, deleteTemporaryDirectories } from './files';
import { haptics } from './haptics';
import { createImages } from './images';
import { links } from './links';
import { ModalTransitions } from './ModalTransitions';
import { createNotifications } from './notifications';
import { createPickers, deleteTemporaryPhotos } from './pickers';
import { createPrinter } from './printer';
import { createQuickActions } from './quickActions';
import { createShareSheet } from './shareSheet';
import { createToasts } from './toasts';
import { createViews } from './views';

interface IosPlatformOptions {
  appVersion: string;
  purchases: Purchases;
}

/** Call once per process: the services subscribe to system events and delete temporary files. */
export function createIosPlatform({ appVersion, purchases }: IosPlatformOptions): PlatformServices {
  const transitions = new ModalTransitions();
  const files = createFiles();
  const { toasts, ToastHost } = createToasts();
  void deleteTemporaryDirectories(files);
  void deleteTemporaryPhotos();

  return {
    calendar,
    clock: systemClock,
    cloud: createCloud(),
    databases,
    device: createDevice(appVersion),
    dialogs: createDialogs(transitions),
    files,
    generateId: randomUUID,
    haptics,
    images: createImages(),
    links,
    notifications: createNotifications(),
    pickers: createPickers(transitions),
    printer: createPrinter(transitions),
    purchases,
    quickActions: createQuickActions(),
    shareSheet: createShareSheet(transitions),
    toasts,
    views: { ...createViews(transitions), ToastHost },
  };
}
