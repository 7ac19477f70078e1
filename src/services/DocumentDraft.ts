import { observable, runInAction } from 'mobx';

import type { Files } from '../platform/files';
import type { PickedFile } from '../platform/media';
import { deleteUncommittedAssets } from '../store/assetWrite';
import type { BinderStore } from '../store/BinderStore';
import {
  createDocument,
  type DocumentWriteResult,
  type EditableDocumentFields,
} from '../store/documentWrites';
import type { Store } from '../store/Store';
import { TaskQueue } from '../sync/TaskQueue';
import {
  importPages,
  type ImportFailure,
  type ImportPlatform,
  type ImportProgress,
  type StagedPage,
} from './pageImport';

export interface DraftState {
  pages: readonly StagedPage[];
  /** Null unless a file is being imported. */
  progress: ImportProgress | null;
  /** Why the latest file was refused. */
  failure: ImportFailure | null;
}

function getStagingRootUri(files: Files): string {
  return `${files.cacheDirectoryUri}/document-drafts`;
}

/** Deletes the files of drafts and saves that the app's termination interrupted. Run at launch. */
export async function deleteAbandonedDrafts(store: Store): Promise<void> {
  await store.files.delete(getStagingRootUri(store.files));
  for (const binderStore of store.listBinders()) await deleteUncommittedAssets(binderStore);
}

/** The pages of a document that is not saved yet. */
export class DocumentDraft {
  private readonly stateBox = observable.box<DraftState>(
    { pages: [], progress: null, failure: null },
    { deep: false },
  );
  private readonly directoryUri: string;
  private isImportCanceled = false;
  /** Operations share the staging directory, so they run one at a time. */
  private readonly queue = new TaskQueue();

  constructor(private readonly platform: ImportPlatform) {
    this.directoryUri = `${getStagingRootUri(platform.files)}/${platform.generateId()}`;
  }

  get state(): DraftState {
    return this.stateBox.get();
  }

  /** Appends all pages of `file` or none, and tells whether it appended them. */
  addFile(file: PickedFile): Promise<boolean> {
    this.isImportCanceled = false;
    return this.queue.runTask(async () => {
      this.updateState({ progress: { pageIndex: 0, pageCount: 1 }, failure: null });
      const result = await importPages(this.platform, file, {
        stagingDirectoryUri: this.directoryUri,
        existingPageCount: this.state.pages.length,
        isCanceled: () => this.isImportCanceled,
        onProgress: (progress) => this.updateState({ progress }),
      }).finally(() => this.updateState({ progress: null }));
      if (result.kind === 'imported') {
        this.updateState({ pages: [...this.state.pages, ...result.pages] });
      } else if (result.kind !== 'canceled') {
        this.updateState({ failure: result });
      }
      return result.kind === 'imported';
    });
  }

  /** Takes effect when the current page is finished. */
  cancelImport(): void {
    this.isImportCanceled = true;
  }

  /** The page's file stays until `discard`. */
  removePage(pageId: string): void {
    this.updateState({ pages: this.state.pages.filter(({ id }) => id !== pageId), failure: null });
  }

  /** Waits for a running import. After a failure, the draft is unchanged and can be saved again. */
  save(binderStore: BinderStore, fields: EditableDocumentFields): Promise<DocumentWriteResult> {
    return this.queue.runTask(() => createDocument(binderStore, fields, this.state.pages));
  }

  /** Deletes every staged file. A saved document's pages have already left the staging directory. */
  discard(): Promise<void> {
    this.cancelImport();
    return this.queue.runTask(() => this.platform.files.delete(this.directoryUri));
  }

  private updateState(changes: Partial<DraftState>): void {
    runInAction(() => this.stateBox.set({ ...this.state, ...changes }));
  }
}
