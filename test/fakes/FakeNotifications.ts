import type { Clock } from '../../src/platform/clock';
import type {
  NotificationData,
  NotificationPermission,
  NotificationRequest,
  Notifications,
} from '../../src/platform/notifications';
import type { Unsubscribe } from '../../src/platform/subscription';
import { LaunchEmitter } from './LaunchEmitter';

const MAX_PENDING_REQUEST_COUNT = 64;

/** Throws wherever iOS rejects a request or drops it silently. */
export class FakeNotifications implements Notifications {
  readonly scheduledRequests = new Map<string, NotificationRequest>();
  readonly deliveredRequests = new Map<string, NotificationRequest>();
  readonly opens = new LaunchEmitter<NotificationData>();
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptAnswer: NotificationPermission = 'granted';

  constructor(private readonly clock: Clock) {}

  /** Moves the requests whose time has come to Notification Center. Every query does this first. */
  deliverDueRequests(): void {
    for (const request of this.scheduledRequests.values()) {
      if (request.firesAt > this.clock.getNow()) continue;
      this.scheduledRequests.delete(request.id);
      if (this.permission === 'granted') this.deliveredRequests.set(request.id, request);
    }
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptAnswer;
    return this.permission;
  }

  async listScheduledIds(): Promise<string[]> {
    this.deliverDueRequests();
    return [...this.scheduledRequests.keys()];
  }

  async schedule(request: NotificationRequest): Promise<void> {
    const { permission, scheduledRequests } = this;
    if (permission !== 'granted') {
      throw new Error(`permission must be granted, received ${permission}`);
    }
    if (request.firesAt <= this.clock.getNow()) {
      throw new RangeError(`firesAt must be in the future, received ${request.firesAt}`);
    }
    if (!scheduledRequests.has(request.id) && scheduledRequests.size >= MAX_PENDING_REQUEST_COUNT) {
      throw new RangeError(`At most ${MAX_PENDING_REQUEST_COUNT} requests can be pending`);
    }
    scheduledRequests.set(request.id, request);
  }

  async cancel(id: string): Promise<void> {
    this.scheduledRequests.delete(id);
  }

  async listDelivered(): Promise<NotificationRequest[]> {
    this.deliverDueRequests();
    return [...this.deliveredRequests.values()];
  }

  async dismissDelivered(id: string): Promise<void> {
    this.deliveredRequests.delete(id);
  }

  onOpen(listener: (data: NotificationData) => void): Unsubscribe {
    return this.opens.subscribe(listener);
  }
}
