import { BINDER_RECORD_ID } from '../../src/domain/records/binder';
import { DAY_MS } from '../../src/domain/time';
import { recordInventoryCount } from '../../src/store/inventory';
import { FakeCloudServer } from '../fakes/cloud/FakeCloudServer';
import { FakeClock } from '../fakes/FakeClock';
import { addRecord, updateRecord } from '../support/recordFixtures';
import { addBinder, DEFAULT_NOW, parseInstant } from '../support/storeFixtures';
import { Random } from './Random';
import { SimulatedDevice } from './SimulatedDevice';
import { SimulatedNetwork } from './SimulatedNetwork';

export const OWNER_ACCOUNT_NAME = '_owner';
const INITIAL_QUANTITY_THOUSANDTHS = 500_000;

/** The devices, the cloud and the history of one seed. */
export class Simulation {
  readonly random;
  readonly clock = new FakeClock(parseInstant(DEFAULT_NOW));
  readonly server = new FakeCloudServer(this.clock);
  readonly network = new SimulatedNetwork(this);
  readonly devices = [];
  /** Every user operation that a device accepted, in order. */
  readonly operations = [];
  /** Every save that the server applied, in order. */
  readonly saves = [];
  /** The IDs of records to which a newer app version added a field. */
  readonly extendedRecordIds = new Set();
  readonly faultNames = new Set();
  areFaultsEnabled = false;
  zone;
  private tokenCount = 0;

  readonly transport = {
    onPush: (listener) => this.server.onPush(listener),
    sendRequest: async (request) =>
      request.method === 'saveRecords'
        ? this.saveAndLogRecords(request)
        : this.server.handleRequest(request),
  };

  constructor(seed: number) {
    this.random = new Random(seed);
  }

  get ownerDevice() {
    return this.devices[0];
  }

  /** Unique within the seed, and never a substring of another token. */
  generateToken() {
    this.tokenCount += 1;
    return `t${this.random.nextInteger(1000)}n${this.tokenCount}x`;
  }

  /** Returns true with a chance of `percent`, and then records `faultName` as injected. */
  drawFault(faultName: string, percent: number) {
    const isInjected = this.areFaultsEnabled && this.random.isChosen(percent);
    if (isInjected) this.faultNames.add(faultName);
    return isInjected;
  }

  listCloudRecords() {
    return [...this.zone.records.values()].map(({ record }) => JSON.parse(record.payload));
  }

  /** Shares a binder among 2 to 5 devices, with no faults. */
  async setUp() {
    const owner = await this.addDevice(OWNER_ACCOUNT_NAME);
    const binderStore = addBinder(owner.session.store);
    const entitlement = { tier: 'family', expiresAt: this.clock.getNow() + 3650 * DAY_MS };
    updateRecord(binderStore, 'binder', BINDER_RECORD_ID, { entitlement });
    for (let index = 0; index < 2; index += 1) {
      const count = {
        medicationId: addRecord(binderStore, 'medication').id,
        quantityThousandths: INITIAL_QUANTITY_THOUSANDTHS,
        unit: 'tablet',
      };
      binderStore.write((writer) => recordInventoryCount(writer, binderStore, count));
      addRecord(binderStore, 'allergy');
    }
    await this.network.drainSteps();
    [this.zone] = this.server.zones.values();

    const deviceCount = 2 + this.random.nextInteger(4);
    while (this.devices.length < deviceCount) {
      if (this.random.isChosen(20)) await this.addDevice(OWNER_ACCOUNT_NAME);
      else await this.addMemberDevice();
    }
    // Even a clock that is a day slow then dates each dose after the counts.
    this.clock.advanceBy(2 * DAY_MS);
    await this.network.drainSteps();
  }

  private async addDevice(accountName: string) {
    const device = new SimulatedDevice(this, `device${this.devices.length}`, accountName);
    this.devices.push(device);
    await this.network.waitForResult(device.account.signIn());
    return device;
  }

  private async addMemberDevice() {
    const { session, binderStore } = this.ownerDevice;
    const device = await this.addDevice(`_member${this.devices.length}`);
    const role = this.random.isChosen(15) ? 'viewer' : 'editor';
    const invitation = { displayName: device.name, role, isCaredFor: false };
    const { url } = await this.network.waitForResult(
      session.sync.members.inviteMember(binderStore, invitation),
    );
    await this.network.waitForResult(device.session.sync.joining.joinWithLink(url));
  }

  private saveAndLogRecords(request) {
    const { accountName, parameters } = request;
    const [{ ownerName, zoneName }, uploads] = parameters;
    const zone = this.server.zones.get(`${ownerName}/${zoneName}`);
    const previousRecords = new Map(
      uploads.map(({ recordName }) => [recordName, zone?.records.get(recordName)?.record]),
    );
    const result = this.server.handleRequest(request);
    for (const item of result.kind === 'success' ? result.value : []) {
      if (item.result.kind === 'failure') continue;
      this.saves.push({
        canWrite:
          accountName === OWNER_ACCOUNT_NAME ||
          zone.findMember(accountName)?.permission === 'readWrite',
        previous: previousRecords.get(item.recordName),
        saved: item.result.value,
      });
    }
    return result;
  }
}
