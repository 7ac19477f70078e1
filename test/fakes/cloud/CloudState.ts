import type { Clock } from '../../../src/platform/clock';
import type { CloudScope, CloudZone, DatabaseChanges } from '../../../src/platform/cloud';
import { Emitter } from '../Emitter';
import { createDefaultBehavior } from './cloudBehavior';
import { RequestRejection } from './cloudResults';
import type { FakeZone } from './FakeZone';

export type DeletionReason = DatabaseChanges['deletedZones'][number]['reason'];

interface ZoneEntry {
  zone: CloudZone;
  sequence: number;
  deletionReason: DeletionReason | null;
}

/** Rejects another account's private zone, as `resolveZoneID` of the Swift module does. */
export function checkZoneAccount(accountName: string, { scope, ownerName }: CloudZone): void {
  if (scope === 'private' && ownerName !== accountName) {
    throw new RequestRejection('notAuthenticated');
  }
}

/** The zones of every account, and each account's private and shared view of them. */
export class CloudState {
  readonly behavior = createDefaultBehavior();
  /** Keyed by `FakeZone.key`. */
  readonly zones = new Map<string, FakeZone>();
  /** Accounts whose storage is full. */
  readonly fullAccountNames = new Set<string>();
  /** Emits the name of each account whose subscription fires. */
  readonly pushes = new Emitter<string>();
  readonly subscriptions = new Set<string>();
  databaseTokenEpoch = 0;
  private readonly databases = new Map<string, Map<string, ZoneEntry>>();
  private sequence = 0;
  private lastSavedAt = 0;

  constructor(readonly clock: Pick<Clock, 'getNow'>) {}

  generateSequenceNumber(): number {
    this.sequence += 1;
    return this.sequence;
  }

  /** Strictly increasing, so that saves have one order. */
  generateSaveTime(): number {
    this.lastSavedAt = Math.max(this.clock.getNow(), this.lastSavedAt + 1);
    return this.lastSavedAt;
  }

  getDatabase(accountName: string, scope: CloudScope): Map<string, ZoneEntry> {
    const database = this.databases.get(`${scope}/${accountName}`) ?? new Map<string, ZoneEntry>();
    this.databases.set(`${scope}/${accountName}`, database);
    return database;
  }

  requireZone(accountName: string, cloudZone: CloudZone): FakeZone {
    checkZoneAccount(accountName, cloudZone);
    const { scope, ownerName, zoneName } = cloudZone;
    const key = `${ownerName}/${zoneName}`;
    const zone = this.zones.get(key);
    if (zone && (scope === 'private' || zone.findMember(accountName)?.isZoneVisible)) return zone;

    const reason = this.getDatabase(accountName, scope).get(key)?.deletionReason;
    if (reason === 'purged') throw new RequestRejection('userDeletedZone');
    if (reason === 'encryptedDataReset') {
      throw new RequestRejection('zoneNotFound', { isEncryptedDataReset: true });
    }
    const isRemoved = scope === 'shared' && reason === 'deleted';
    throw new RequestRejection(isRemoved ? this.behavior.removedParticipantError : 'zoneNotFound');
  }

  publishChange(zone: FakeZone): void {
    this.publishTo(zone.ownerName, zone, null);
    for (const { accountName, isZoneVisible } of zone.listMembers()) {
      if (accountName && isZoneVisible) this.publishTo(accountName, zone, null);
    }
  }

  publishTo(accountName: string, zone: FakeZone, deletionReason: DeletionReason | null): void {
    const { ownerName, zoneName } = zone;
    const scope = accountName === ownerName ? 'private' : 'shared';
    this.getDatabase(accountName, scope).set(zone.key, {
      zone: { scope, ownerName, zoneName },
      sequence: this.generateSequenceNumber(),
      deletionReason,
    });
    if (this.subscriptions.has(`${scope}/${accountName}`) && !this.behavior.dropsPushes) {
      this.pushes.emit(accountName);
    }
  }

  /** `purged` is a deletion in Settings; `encryptedDataReset` is an iCloud Keychain reset. */
  deleteZone(zone: FakeZone, reason: DeletionReason): void {
    this.zones.delete(zone.key);
    this.publishTo(zone.ownerName, zone, reason);
    for (const { accountName } of zone.listMembers()) {
      if (accountName) this.publishTo(accountName, zone, 'deleted');
    }
  }

  expireTokens(): void {
    this.databaseTokenEpoch = this.generateSequenceNumber();
    this.zones.forEach((zone) => (zone.tokenEpoch = this.generateSequenceNumber()));
  }

  revealDelayedZones(): void {
    for (const zone of this.zones.values()) {
      const hiddenMembers = zone.listMembers().filter(({ isZoneVisible }) => !isZoneVisible);
      hiddenMembers.forEach((member) => (member.isZoneVisible = true));
      if (hiddenMembers.length > 0) this.publishChange(zone);
    }
  }
}
