import { clear, createStore, del, entries, set } from 'idb-keyval';

import type { FakeFiles } from '../../test/fakes/FakeFiles';

/** Loads the device's files from IndexedDB, then mirrors each change to its documents there. */
export async function connectStorage(
  deviceName: string,
  files: FakeFiles,
  shouldErase: boolean,
): Promise<void> {
  const storage = createStore(`device-${deviceName}`, 'files');
  if (shouldErase) await clear(storage);
  for (const [uri, bytes] of await entries<string, Uint8Array>(storage))
    files.contents.set(uri, bytes);

  files.changes.subscribe((uri) => {
    if (!uri.startsWith(files.documentDirectoryUri)) return;
    const bytes = files.contents.get(uri);
    void (bytes ? set(uri, bytes, storage) : del(uri, storage));
  });
}
