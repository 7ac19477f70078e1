import { AccountService } from '../../src/services/AccountService';
import { openPreferences } from '../../src/services/preferences';
import { FakeCloud } from '../fakes/cloud/FakeCloud';
import { FakeDevice } from '../fakes/FakeDevice';
import { FakeFiles } from '../fakes/FakeFiles';
import { MemoryDatabases } from '../fakes/NodeDatabases';

/** The real account, store and sync services on fake hardware. */
export class SimulatedDevice {
  clockOffsetMs = 0;
  /** True once the owner has tried to demote or remove this device's member. */
  wasRestricted = false;
  platform;
  account;
  private stopServices;

  constructor(
    private readonly simulation,
    readonly name: string,
    readonly accountName: string,
  ) {
    const { clock, network } = simulation;
    const device = new FakeDevice();
    const files = new FakeFiles();
    const cloud = new FakeCloud(simulation.transport, device, files);
    cloud.accountName = accountName;
    cloud.interceptRequest = (method, send) => network.sendRequest(this, method, send);
    this.platform = {
      cloud,
      device,
      files,
      databases: new MemoryDatabases(),
      generateId: () => simulation.generateToken(),
      clock: {
        getNow: () => clock.getNow() + this.clockOffsetMs,
        startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
        yieldToEventLoop: () => network.waitForStep(this),
      },
    };
    this.launch();
  }

  get session() {
    return this.account.session;
  }

  /** Null while the binder is absent, or another account is signed in. */
  get binderStore() {
    return this.session?.store.listReadyBinders()[0] ?? null;
  }

  /** Ends the process wherever it is waiting. Only databases and files survive. */
  restart() {
    this.stopServices();
    this.simulation.network.abandonSteps(this);
    this.launch();
  }

  close() {
    this.stopServices();
    this.platform.databases.connections.forEach((connection) => connection.close());
  }

  private launch() {
    const preferences = openPreferences(this.platform.databases);
    this.account = new AccountService(this.platform, preferences, () => 'family');
    this.stopServices = this.account.start();
  }
}
