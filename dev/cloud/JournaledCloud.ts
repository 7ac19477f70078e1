import type { Clock } from '../../src/platform/clock';
import type { CloudResult } from '../../src/platform/cloud';
import type { Unsubscribe } from '../../src/platform/subscription';
import {
  FakeCloudServer,
  type CloudRequest,
  type CloudTransport,
} from '../../test/fakes/cloud/FakeCloudServer';

export interface JournalEntry {
  receivedAt: number;
  request: CloudRequest;
}

const READ_METHOD_PATTERN = /^(fetch|list|download)/;

/** A fake cloud that outlives its process: it journals each write and replays the journal. */
export class JournaledCloud implements CloudTransport {
  private readonly server = new FakeCloudServer({ getNow: () => this.requestTime });
  private requestTime = 0;

  constructor(
    private readonly clock: Pick<Clock, 'getNow'>,
    entries: JournalEntry[],
    private readonly appendEntry: (entry: JournalEntry) => void,
  ) {
    entries.forEach((entry) => this.applyEntry(entry));
    // A device's token may come from a journal that has since been deleted.
    this.server.databaseTokenEpoch = clock.getNow();
  }

  async sendRequest(request: CloudRequest): Promise<CloudResult<unknown>> {
    const entry = { receivedAt: this.clock.getNow(), request };
    const result = this.applyEntry(entry);
    if (!READ_METHOD_PATTERN.test(request.method)) this.appendEntry(entry);
    return result;
  }

  onPush(listener: (accountName: string) => void): Unsubscribe {
    return this.server.onPush(listener);
  }

  private applyEntry({ receivedAt, request }: JournalEntry): CloudResult<unknown> {
    this.requestTime = receivedAt;
    return this.server.handleRequest(request);
  }
}
