import type { Unsubscribe } from './subscription';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export type NotificationData = Record<string, string>;

export interface NotificationRequest {
  /** Scheduling an existing `id` replaces that request. */
  id: string;
  firesAt: number;
  title: string;
  body: string;
  isTimeSensitive: boolean;
  data: NotificationData;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduledIds(): Promise<string[]>;
  schedule(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Lists the notifications that are in Notification Center. */
  listDelivered(): Promise<{ id: string; data: NotificationData }[]>;
  dismissDelivered(id: string): Promise<void>;
  /** Also reports, once, the notification that launched the app. */
  onOpen(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface QuickAction {
  id: string;
  title: string;
  subtitle: string;
}

export interface QuickActions {
  setActions(actions: QuickAction[]): Promise<void>;
  /** Also reports, once, the action that launched the app. */
  onOpen(listener: (id: string) => void): Unsubscribe;
}
