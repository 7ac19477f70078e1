import type { CloudPermission, CloudRecord } from '../../../src/platform/cloud';
import { RequestRejection } from './cloudResults';

export interface FakeParticipant {
  participantId: string;
  permission: CloudPermission;
  status: 'pending' | 'accepted';
  /** The account that claimed the link. It stays set after that account leaves. */
  accountName: string | null;
  isZoneVisible: boolean;
}

export interface StoredRecord {
  record: CloudRecord;
  assetBase64: string | null;
  changeIndex: number;
}

export interface ChangePage {
  records: CloudRecord[];
  hasShareChanged: boolean;
  token: string;
  hasMore: boolean;
}

/** The records, share and change log of one zone. */
export class FakeZone {
  readonly records = new Map<string, StoredRecord>();
  /** Null until the share is created. Excludes the owner. */
  participants: FakeParticipant[] | null = null;
  /** The name of each changed record, or null for a change to the share. */
  private readonly changeLog: (string | null)[] = [];

  constructor(
    readonly ownerName: string,
    readonly zoneName: string,
    /** A token is valid only while it carries this value. */
    public tokenEpoch: number,
  ) {}

  get key(): string {
    return `${this.ownerName}/${this.zoneName}`;
  }

  findMember(accountName: string): FakeParticipant | undefined {
    return this.listMembers().find((participant) => participant.accountName === accountName);
  }

  listMembers(): FakeParticipant[] {
    return (this.participants ?? []).filter(({ status }) => status === 'accepted');
  }

  putRecord(record: CloudRecord, assetBase64: string | null): void {
    const changeIndex = this.changeLog.push(record.recordName) - 1;
    this.records.set(record.recordName, { record, assetBase64, changeIndex });
  }

  logShareChange(): void {
    this.changeLog.push(null);
  }

  /** Returns the current state of up to `pageSize` records that changed after `token`. */
  readChanges(token: string | null, pageSize: number): ChangePage {
    const [epoch, startIndex = 0] = token?.split(':').map(Number) ?? [this.tokenEpoch];
    if (epoch !== this.tokenEpoch) throw new RequestRejection('changeTokenExpired');
    const records: CloudRecord[] = [];
    let hasShareChanged = false;
    let index = startIndex;
    for (; index < this.changeLog.length && records.length < pageSize; index += 1) {
      const recordName = this.changeLog[index];
      const stored = recordName ? this.records.get(recordName) : undefined;
      if (recordName === null) hasShareChanged = true;
      if (stored?.changeIndex === index) records.push(stored.record);
    }
    const hasMore = index < this.changeLog.length;
    return { records, hasShareChanged, token: `${this.tokenEpoch}:${index}`, hasMore };
  }
}
