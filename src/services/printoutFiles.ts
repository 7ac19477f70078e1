import { reaction } from 'mobx';

import type { Files } from '../platform/files';
import type { Unsubscribe } from '../platform/subscription';
import type { PrintoutHeader } from '../print/printoutHeader';
import type { BinderStore } from '../store/BinderStore';
import type { Store } from '../store/Store';

// Keeps a name of 4-byte characters within the 255-byte limit of a file name.
const MAX_NAME_CHARACTER_COUNT = 48;

function getRootDirectoryUri(files: Files): string {
  return `${files.cacheDirectoryUri}/printouts`;
}

/** Each PDF has a directory of its own, so that its file name can be the one that people see. */
export function createPrintoutDirectoryUri({ binderId, store }: BinderStore): string {
  return `${getRootDirectoryUri(store.files)}/${encodeURIComponent(binderId)}/${store.generateId()}`;
}

/** `Margaret Ellis - Emergency packet - 2027-01-12.pdf`. */
export function formatPrintoutFileName(title: string, header: PrintoutHeader): string {
  const safeName = header.personName.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ').trim();
  const shortName = Array.from(safeName).slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  return `${[shortName, title, header.display.today].filter(Boolean).join(' - ')}.pdf`;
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
