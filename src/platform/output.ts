export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

/** Printed with `Page N of M` in the bottom margin of every page after the first. */
export interface PageFooter {
  personName: string;
  details: string;
}

/** A temporary PDF that the caller moves or deletes. */
export interface RenderedPdf {
  uri: string;
  pageCount: number;
}

export type OutputResult = 'completed' | 'canceled';

export interface Printer {
  /** Never settles if the renderer's process terminates, so callers apply a timeout. */
  renderPdf(html: string, layout: PageLayout, footer?: PageFooter): Promise<RenderedPdf>;
  /** May never settle after its dialog closes. */
  printPdf(uri: string): Promise<OutputResult>;
}

/** A result may never settle: iOS reports nothing when the sheet closes with a canceled activity. */
export interface ShareSheet {
  shareFile(uri: string): Promise<OutputResult>;
  shareText(text: string): Promise<OutputResult>;
}

export interface Links {
  /** Resolves with false when no app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openAppSettings(): Promise<void>;
}
