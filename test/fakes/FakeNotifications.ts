import type {
  NotificationData,
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '../../src/platform/notifications';
import type { Unsubscribe } from '../../src/platform/subscription';
import { LaunchEmitter } from './LaunchEmitter';

export class FakeNotifications implements Notifications {
  readonly scheduledRequests = new Map<string, NotificationRequest>();
  readonly deliveredRequests = new Map<string, NotificationRequest>();
  readonly opens = new LaunchEmitter<NotificationData>();
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: NotificationPermission = 'granted';

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduledRequests.keys()];
  }

  async schedule(request: NotificationRequest): Promise<void> {
    this.scheduledRequests.set(request.id, request);
  }

  async cancel(id: string): Promise<void> {
    this.scheduledRequests.delete(id);
  }

  async listDelivered(): Promise<NotificationRequest[]> {
    return [...this.deliveredRequests.values()];
  }

  async dismissDelivered(id: string): Promise<void> {
    this.deliveredRequests.delete(id);
  }

  onOpen(listener: (data: NotificationData) => void): Unsubscribe {
    return this.opens.subscribe(listener);
  }
}
