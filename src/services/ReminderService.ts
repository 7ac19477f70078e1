import { autorun, computed, observable, runInAction } from 'mobx';

import { planReminders, type Reminder, type ReminderData } from '../domain/reminderPlan';
import { isReminderObsolete } from '../domain/reminderRelevance';
import { HOUR_MS, MINUTE_MS } from '../domain/time';
import type { PlatformServices } from '../platform';
import type { NotificationPermission, NotificationRequest } from '../platform/notifications';
import type { Unsubscribe } from '../platform/subscription';
import type { LocalValues } from '../store/LocalValues';
import type { Store } from '../store/Store';
import { TaskQueue } from '../sync/TaskQueue';
import type { DeviceMonitor } from './DeviceMonitor';
import { SHOWS_MEDICATION_NAMES_KEY } from './reminderSettings';
import { listReminderSources } from './reminderSources';

/** A reminder that has just come due stays in the plan, so it is not canceled as iOS delivers it. */
const DELIVERY_MARGIN_MS = MINUTE_MS;

interface ReminderPlan {
  requests: NotificationRequest[];
  isObsolete: (data: ReminderData) => boolean;
}

/** The ID is the content, so comparing IDs finds the requests that differ, even after a restart. */
function createRequest(reminder: Reminder): NotificationRequest {
  return { ...reminder, id: JSON.stringify(reminder) };
}

/** Keeps the device's local notifications equal to the plan for the open account. */
export class ReminderService {
  private readonly permissionBox = observable.box<NotificationPermission | null>(null);
  private readonly queue = new TaskQueue();

  constructor(
    private readonly platform: Pick<PlatformServices, 'clock' | 'notifications'>,
    private readonly preferences: LocalValues,
    private readonly device: DeviceMonitor,
  ) {}

  /** Null until it has been read from iOS. */
  get permission(): NotificationPermission | null {
    return this.permissionBox.get();
  }

  async requestPermission(): Promise<void> {
    this.setPermission(await this.platform.notifications.requestPermission());
  }

  /** Plans now, each hour, and after a change to a record, a setting or the device's state. */
  start(store: Store): Unsubscribe {
    const { clock, notifications } = this.platform;
    const currentHour = computed(() => Math.floor(this.device.nowMs / HOUR_MS));
    return autorun(
      () => {
        currentHour.get();
        const plan = this.createPlan(store);
        this.enqueueTask(() => this.replaceRequests(plan.requests));
        this.enqueueTask(() => this.dismissObsoleteReminders(plan));
      },
      {
        // Changes that arrive before `run` share one plan, which never delays the write itself.
        scheduler: (run) =>
          this.enqueueTask(async () => {
            try {
              await clock.yieldToEventLoop();
              this.setPermission(await notifications.getPermission());
            } finally {
              run();
            }
          }),
      },
    );
  }

  private setPermission(permission: NotificationPermission): void {
    runInAction(() => this.permissionBox.set(permission));
  }

  private enqueueTask(task: () => Promise<void>): void {
    this.queue.runTask(task).catch(console.error);
  }

  private createPlan(store: Store): ReminderPlan {
    const nowMs = this.platform.clock.getNow();
    const { timeZone, uses24HourClock } = this.device.state;
    const options = {
      afterMs: nowMs - DELIVERY_MARGIN_MS,
      deviceTimeZone: timeZone,
      showsMedicationNames: this.preferences.get(SHOWS_MEDICATION_NAMES_KEY),
      uses24HourClock,
    };
    const sources = this.permission === 'granted' ? listReminderSources(store, nowMs) : [];
    return {
      requests: planReminders(sources, options).map(createRequest),
      isObsolete: (data) => isReminderObsolete(data, sources, options),
    };
  }

  /** Cancels first, so that the pending count never passes the system's limit. */
  private async replaceRequests(requests: NotificationRequest[]): Promise<void> {
    const { clock, notifications } = this.platform;
    const scheduledIds = await notifications.listScheduledIds();
    const unplannedIds = scheduledIds.filter(
      (id) => !requests.some((request) => request.id === id),
    );
    await Promise.all(unplannedIds.map((id) => notifications.cancel(id)));
    await Promise.all(
      requests
        .filter(({ id, firesAt }) => !scheduledIds.includes(id) && firesAt > clock.getNow())
        .map((request) => notifications.schedule(request).catch(console.error)),
    );
  }

  private async dismissObsoleteReminders({ isObsolete }: ReminderPlan): Promise<void> {
    const { notifications } = this.platform;
    for (const { id, data } of await notifications.listDelivered()) {
      if (isObsolete(data as ReminderData)) await notifications.dismissDelivered(id);
    }
  }
}
