import type { CloudResult } from '../../src/platform/cloud';
import type { Unsubscribe } from '../../src/platform/subscription';
import { createFailure } from '../../test/fakes/cloud/cloudResults';
import type { CloudRequest, CloudTransport } from '../../test/fakes/cloud/FakeCloudServer';

export interface CloudResponse {
  result: CloudResult<unknown>;
  /** The accounts whose subscriptions the request fired. */
  pushedAccountNames: string[];
}

/** Carries silent pushes from the device that made a change to the other devices. */
export interface PushChannel {
  publish(accountName: string): void;
  subscribe(listener: (accountName: string) => void): Unsubscribe;
}

/** The client of `createCloudRoutes`. It reports HTTP failures as CloudKit would. */
export class HttpCloudTransport implements CloudTransport {
  constructor(
    private readonly cloudUrl: string,
    private readonly pushChannel: PushChannel,
  ) {}

  async sendRequest(request: CloudRequest): Promise<CloudResult<unknown>> {
    const options = { method: 'POST', body: JSON.stringify(request) };
    const response = await fetch(this.cloudUrl, options).catch(() => null);
    if (!response) return createFailure({ code: 'networkFailure' });
    if (!response.ok) return createFailure({ code: 'serviceUnavailable' });
    const body = (await response.json().catch(() => null)) as CloudResponse | null;
    if (!body) return createFailure({ code: 'serverResponseLost' });
    body.pushedAccountNames.forEach((accountName) => this.pushChannel.publish(accountName));
    return body.result;
  }

  onPush(listener: (accountName: string) => void): Unsubscribe {
    return this.pushChannel.subscribe(listener);
  }
}
