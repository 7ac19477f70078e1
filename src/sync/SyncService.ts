import type { PlatformServices } from '../platform';
import type { CloudEvent } from '../platform/cloud';
import type { Unsubscribe } from '../platform/subscription';
import type { BinderStore } from '../store/BinderStore';
import type { Store } from '../store/Store';
import { MemberService } from './MemberService';
import { CloudConnection } from './CloudConnection';
import { JoinService } from './JoinService';
import { queueZoneUpload } from './lostZone';
import { saveSubscriptions } from './subscriptions';
import { SyncEngine } from './SyncEngine';
import { SyncRunner, type AccountProblem } from './SyncRunner';
import { SyncScheduler } from './SyncScheduler';
import { getSyncStatus, type SyncStatus } from './syncStatus';

export type SyncPlatform = Pick<PlatformServices, 'clock' | 'cloud' | 'device'>;

/** Synchronizes the binders of one account with iCloud. */
export class SyncService {
  readonly members: MemberService;
  readonly joining: JoinService;

  private readonly connection: CloudConnection;
  private readonly engine: SyncEngine;
  private readonly runner: SyncRunner;
  private readonly scheduler: SyncScheduler;

  constructor(
    private readonly platform: SyncPlatform,
    store: Store,
  ) {
    const { clock, cloud } = platform;
    this.connection = new CloudConnection(cloud, clock, store.accountName, () =>
      this.scheduler.requestSync('poll'),
    );
    this.engine = new SyncEngine(store, this.connection);
    this.runner = new SyncRunner(this.engine, cloud);
    this.scheduler = new SyncScheduler(platform, store, this.runner);
    this.members = new MemberService(this.engine, this.runner);
    this.joining = new JoinService(cloud, this.engine, this.runner, this.scheduler);
  }

  /** Observable. Why no binder can sync. */
  get problem(): AccountProblem | null {
    return this.runner.problem;
  }

  /** Observable. */
  getStatus(binderStore: BinderStore): SyncStatus {
    return getSyncStatus(this.engine.getBinderSync(binderStore), this.problem);
  }

  /** Sends and fetches everything, refused records included. A failure appears in the status. */
  syncNow(): Promise<void> {
    return this.scheduler.runSync('full');
  }

  /** Resolves the `zoneMissing` problem. The other members have to be invited again. */
  async uploadAgain(binderStore: BinderStore): Promise<void> {
    const sync = this.engine.getBinderSync(binderStore);
    await this.runner.runExclusive(async () => {
      if (sync.state.status === 'missing') queueZoneUpload(sync);
    });
    await this.syncNow();
  }

  /** Calls `onOtherAccount` after each sync that finds the device using another account. */
  start(onOtherAccount: () => void): Unsubscribe {
    this.connection.invalidateAccount();
    const disposers = [
      this.platform.cloud.onEvent((event) => this.handleEvent(event)),
      this.scheduler.start(onOtherAccount),
      () => this.connection.cancelThrottle(),
      () => this.connection.invalidateAccount(),
    ];
    void this.joining.acceptDeliveredInvitations();
    void this.runner.runExclusive(() => saveSubscriptions(this.connection));
    return () => disposers.forEach((dispose) => dispose());
  }

  private handleEvent(event: CloudEvent): void {
    switch (event) {
      case 'accountChanged':
        this.connection.invalidateAccount();
        return this.scheduler.requestSync('full');
      case 'invitationReceived':
        return void this.joining.acceptDeliveredInvitations();
      case 'remoteChange':
        return this.scheduler.requestSync('poll');
    }
  }
}
