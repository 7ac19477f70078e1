import type { CloudConnection } from './CloudConnection';
import { ConnectionFailure, RequestFailure } from './cloudErrors';

/** A silent push is only a hint, so a failure is ignored until the next launch saves them again. */
export async function saveSubscriptions(connection: CloudConnection): Promise<void> {
  try {
    await connection.request((cloud) => cloud.saveSubscription('private'));
    await connection.request((cloud) => cloud.saveSubscription('shared'));
  } catch (error) {
    if (!(error instanceof ConnectionFailure || error instanceof RequestFailure)) throw error;
  }
}
