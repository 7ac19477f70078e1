import { compareStructural, observable, reaction, runInAction } from 'mobx';

import { MINUTE_MS } from '../domain/time';
import type { PlatformServices } from '../platform';
import { waitUntilSettled } from '../platform/clock';
import { isDiskFullError } from '../platform/files';
import type { OutputResult } from '../platform/output';
import type { Unsubscribe } from '../platform/subscription';
import { getPageLayout } from '../print/pageLayout';
import { PdfRenderer, RenderTimeoutError } from '../print/PdfRenderer';
import type { Printout } from '../print/printout';
import { listStampLines, type PrintoutContent } from '../print/printoutHeader';
import type { BinderStore } from '../store/BinderStore';
import { TaskQueue } from '../sync/TaskQueue';
import { formatExportFileName } from './exportFileName';
import { createPrintoutDirectoryUri } from './printoutFiles';

/** An older PDF is rendered again before output, to renew its "Printed" time. */
const MAX_PDF_AGE_MS = 5 * MINUTE_MS;
/** A first download changes the content continuously, and must not postpone printing until it ends. */
const MAX_RENDER_COUNT = 3;
/**
 * A system dialog can close without settling, so it blocks further output only for this long. By
 * then it is on screen, where it covers the buttons until it closes.
 */
export const PRESENTATION_TIMEOUT_MS = 3000;

export type PrintoutFailure = 'timeout' | 'diskFull' | 'error';
export type OutputKind = 'print' | 'share';

export type PrintoutState =
  | { kind: 'rendering'; progressFraction: number | null }
  | { kind: 'ready'; uri: string; pageCount: number }
  | { kind: 'failed'; reason: PrintoutFailure };

interface Render<Content> {
  content: Content;
  startedAt: number;
  directoryUri: string;
  /** One for each system dialog that received the PDF. */
  dialogResults: Promise<OutputResult>[];
}

const RENDERING_STATE: PrintoutState = { kind: 'rendering', progressFraction: null };

function classifyFailure(error: unknown): PrintoutFailure {
  if (error instanceof RenderTimeoutError) return 'timeout';
  return isDiskFullError(error) ? 'diskFull' : 'error';
}

/** Keeps one PDF up to date with a printout's content, for preview, print and share. */
export class PrintoutController<Content extends PrintoutContent> {
  private readonly stateBox = observable.box(RENDERING_STATE, { deep: false });
  private readonly pendingOutputBox = observable.box<OutputKind | null>(null);
  private lastRender: Render<Content> | null = null;
  private readonly queue = new TaskQueue();
  private isUpdateQueued = false;
  private isActive = false;

  constructor(
    private readonly platform: PlatformServices,
    private readonly binderStore: BinderStore,
    private readonly printout: Printout<Content>,
  ) {}

  get state(): PrintoutState {
    return this.stateBox.get();
  }

  /** The output that is waiting for the PDF, or whose system dialog is opening. */
  get pendingOutput(): OutputKind | null {
    return this.pendingOutputBox.get();
  }

  /** The returned function deletes the PDF. */
  start(): Unsubscribe {
    this.isActive = true;
    const dispose = reaction(
      () => this.printout.readContent(),
      () => this.requestUpdate(),
      { equals: compareStructural },
    );
    this.requestUpdate();
    return () => {
      dispose();
      this.isActive = false;
      void this.queue.runTask(async () => this.discardPdf());
    };
  }

  retryRender(): void {
    void this.queue.runTask(async () => this.discardPdf());
    this.requestUpdate();
  }

  /**
   * Waits for a current PDF, then for the system dialog, which may never settle. The result is
   * `unavailable` when rendering fails or is stopped, and while another output is pending.
   */
  async outputPdf(kind: OutputKind): Promise<OutputResult | 'unavailable'> {
    if (this.pendingOutput !== null) return 'unavailable';
    this.setPendingOutput(kind);
    if (this.state.kind === 'failed') this.retryRender();
    const dialog = await this.queue
      .runTask(() => this.presentDialog(kind))
      .finally(() => this.setPendingOutput(null));
    return dialog ? dialog.result : 'unavailable';
  }

  /** Resolves when the dialog settles or `PRESENTATION_TIMEOUT_MS` passes. Null without a PDF. */
  private async presentDialog(kind: OutputKind): Promise<{ result: Promise<OutputResult> } | null> {
    for (let count = 0; count < MAX_RENDER_COUNT && this.isRenderNeeded(); count += 1) {
      await this.renderPdf();
      if (this.state.kind === 'failed') break;
    }
    const { state, lastRender, platform } = this;
    if (!this.isActive || state.kind !== 'ready' || !lastRender) return null;
    const result =
      kind === 'share'
        ? platform.shareSheet.shareFile(state.uri)
        : this.printPdf(state.uri, lastRender.content);
    lastRender.dialogResults.push(result);
    await waitUntilSettled(platform.clock, result, PRESENTATION_TIMEOUT_MS);
    return { result };
  }

  private async printPdf(uri: string, content: Content): Promise<OutputResult> {
    const result = await this.platform.printer.printPdf(uri);
    if (result === 'completed') this.printout.onPrinted?.(content);
    return result;
  }

  private requestUpdate(): void {
    if (this.isUpdateQueued) return;
    this.isUpdateQueued = true;
    void this.queue.runTask(async () => {
      this.isUpdateQueued = false;
      if (this.isRenderNeeded()) await this.renderPdf();
    });
  }

  private isRenderNeeded(): boolean {
    const { lastRender, state } = this;
    if (!this.isActive) return false;
    if (!lastRender) return true;
    const ageMs = this.platform.clock.getNow() - lastRender.startedAt;
    return (
      (state.kind === 'ready' && ageMs > MAX_PDF_AGE_MS) ||
      !compareStructural(lastRender.content, this.printout.readContent())
    );
  }

  private async renderPdf(): Promise<void> {
    const { platform, binderStore, printout } = this;
    try {
      this.discardPdf();
      const content = printout.readContent();
      const directoryUri = createPrintoutDirectoryUri(binderStore);
      this.lastRender = {
        content,
        directoryUri,
        startedAt: platform.clock.getNow(),
        dialogResults: [],
      };
      const pdf = await printout.renderPdf(content, {
        renderer: new PdfRenderer(platform, getPageLayout(platform.device.getState().regionCode)),
        stampLines: listStampLines(binderStore, content.header.display),
        reportProgress: (progressFraction) =>
          this.setState({ kind: 'rendering', progressFraction }),
      });
      const fileName = formatExportFileName(printout.title, content.header, 'pdf');
      const uri = `${directoryUri}/${encodeURIComponent(fileName)}`;
      await platform.files.move(pdf.uri, uri).finally(() => platform.files.delete(pdf.uri));
      this.setState({ kind: 'ready', uri, pageCount: pdf.pageCount });
    } catch (error) {
      this.setState({ kind: 'failed', reason: classifyFailure(error) });
    }
  }

  /** Deletes the file after its dialogs settle. `startPrintoutCleanup` deletes it if one never does. */
  private discardPdf(): void {
    const { lastRender } = this;
    this.lastRender = null;
    this.setState(RENDERING_STATE);
    if (!lastRender) return;
    void Promise.allSettled(lastRender.dialogResults).then(() =>
      this.platform.files.delete(lastRender.directoryUri),
    );
  }

  private setPendingOutput(kind: OutputKind | null): void {
    runInAction(() => this.pendingOutputBox.set(kind));
  }

  private setState(state: PrintoutState): void {
    runInAction(() => this.stateBox.set(state));
  }
}
