import type { Calendar } from './calendar';
import type { Clock } from './clock';
import type { Cloud } from './cloud';
import type { Databases } from './database';
import type { Device } from './device';
import type { Dialogs, Haptics, Toasts } from './feedback';
import type { Files } from './files';
import type { Images, Pickers } from './media';
import type { Notifications, QuickActions } from './notifications';
import type { Links, Printer, ShareSheet } from './output';
import type { Purchases } from './purchases';
import type { NativeViews } from './views';

/** Every capability that depends on the host. An entry point passes one instance to `<App>`. */
export interface PlatformServices {
  calendar: Calendar;
  clock: Clock;
  cloud: Cloud;
  databases: Databases;
  device: Device;
  dialogs: Dialogs;
  files: Files;
  /** Returns a random UUID. */
  generateId: () => string;
  haptics: Haptics;
  images: Images;
  links: Links;
  notifications: Notifications;
  pickers: Pickers;
  printer: Printer;
  purchases: Purchases;
  quickActions: QuickActions;
  shareSheet: ShareSheet;
  toasts: Toasts;
  views: NativeViews;
}
