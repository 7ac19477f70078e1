import type { CloudResult } from '../../../src/platform/cloud';
import type { Unsubscribe } from '../../../src/platform/subscription';
import { captureCloudResult } from './cloudResults';
import { CloudState } from './CloudState';
import { createRecordHandlers } from './recordHandlers';
import { createShareHandlers } from './shareHandlers';
import { createZoneHandlers } from './zoneHandlers';

function createHandlers(state: CloudState, accountName: string) {
  return {
    ...createZoneHandlers(state, accountName),
    ...createRecordHandlers(state, accountName),
    ...createShareHandlers(state, accountName),
  };
}

export type CloudHandlers = ReturnType<typeof createHandlers>;
export type CloudMethod = keyof CloudHandlers;
type UntypedHandler = (...parameters: unknown[]) => unknown;

/** Serializable as JSON, as is its result. */
export interface CloudRequest {
  accountName: string;
  method: CloudMethod;
  parameters: unknown[];
}

/** Connects a `FakeCloud` to a server, in this process or over HTTP. */
export interface CloudTransport {
  sendRequest(request: CloudRequest): Promise<CloudResult<unknown>>;
  onPush(listener: (accountName: string) => void): Unsubscribe;
}

/** One CloudKit container, shared by the devices that connect to it. */
export class FakeCloudServer extends CloudState implements CloudTransport {
  async sendRequest(request: CloudRequest): Promise<CloudResult<unknown>> {
    return this.handleRequest(request);
  }

  handleRequest({ accountName, method, parameters }: CloudRequest): CloudResult<unknown> {
    const handlers = createHandlers(this, accountName) as Record<CloudMethod, UntypedHandler>;
    return captureCloudResult(() => handlers[method](...parameters));
  }

  onPush(listener: (accountName: string) => void): Unsubscribe {
    return this.pushes.subscribe(listener);
  }
}
