import { reaction } from 'mobx';

import type { Files } from '../platform/files';
import type { Unsubscribe } from '../platform/subscription';
import type { BinderStore } from '../store/BinderStore';
import type { Store } from '../store/Store';

function getRootDirectoryUri(files: Files): string {
  return `${files.cacheDirectoryUri}/printouts`;
}

/** Each PDF has a directory of its own, so that its file name can be the one that people see. */
export function createPrintoutDirectoryUri({ binderId, store }: BinderStore): string {
  return `${getRootDirectoryUri(store.files)}/${encodeURIComponent(binderId)}/${store.generateId()}`;
}

/** Deletes the PDFs that a terminated launch left, then those of each binder that is removed. */
export function startPrintoutCleanup(store: Store): Unsubscribe {
  const { files } = store;
  const rootUri = getRootDirectoryUri(files);
  void files.delete(rootUri);
  return reaction(
    () => store.listBinders().map(({ binderId }) => binderId),
    (binderIds, previousIds) => {
      for (const removedId of previousIds.filter((id) => !binderIds.includes(id))) {
        void files.delete(`${rootUri}/${encodeURIComponent(removedId)}`);
      }
    },
  );
}
