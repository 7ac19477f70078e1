import { clear, createStore, set, values } from 'idb-keyval';

import { systemClock } from '../../src/platform/clock';
import type { CloudTransport } from '../../test/fakes/cloud/FakeCloudServer';
import { HttpCloudTransport, type PushChannel } from '../cloud/HttpCloudTransport';
import { JournaledCloud, type JournalEntry } from '../cloud/JournaledCloud';
import { SERVER_URL } from './serverRequest';

function getCloudUrl(cloudId: string): string {
  return `${SERVER_URL}/cloud/${cloudId}`;
}

function createPushChannel(cloudId: string): PushChannel {
  const channel = new BroadcastChannel(`cloud-${cloudId}`);
  return {
    publish: (accountName) => channel.postMessage(accountName),
    subscribe(listener) {
      const handleMessage = ({ data }: MessageEvent<string>) => listener(data);
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}

/** Connects to a cloud on the dev server, which every page with the same `cloudId` shares. */
export function connectSharedCloud(cloudId: string): CloudTransport {
  return new HttpCloudTransport(getCloudUrl(cloudId), createPushChannel(cloudId));
}

export async function eraseSharedCloud(cloudId: string): Promise<void> {
  await fetch(getCloudUrl(cloudId), { method: 'DELETE' });
}

/** Opens a cloud that runs inside this page, on the page's clock, and is stored in IndexedDB. */
export async function openPageCloud(
  storageName: string,
  shouldErase: boolean,
): Promise<CloudTransport> {
  const storage = createStore(`cloud-${storageName}`, 'journal');
  if (shouldErase) await clear(storage);
  const entries = await values<JournalEntry>(storage);
  let entryCount = entries.length;
  return new JournaledCloud(systemClock, entries, (entry) => {
    entryCount += 1;
    void set(entryCount, entry, storage);
  });
}
