export type PickResult<Value> =
  | { kind: 'picked'; value: Value }
  | { kind: 'canceled' }
  | { kind: 'permissionDenied' }
  | { kind: 'failed' };

/** A temporary copy that the caller moves or deletes. */
export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number;
}

export interface PickedContact {
  name: string;
  phoneNumbers: { label: string; number: string }[];
}

/** `page` crops freely at page resolution; `portrait` crops to a square. */
type CropMode = 'page' | 'portrait';

export interface Pickers {
  takePhoto(cropMode: CropMode): Promise<PickResult<PickedFile>>;
  pickPhoto(cropMode: CropMode): Promise<PickResult<PickedFile>>;
  /** `document` offers JPEG, PNG, HEIC and PDF; `backup` offers zip archives. */
  pickFile(purpose: 'document' | 'backup'): Promise<PickResult<PickedFile>>;
  pickContact(): Promise<PickResult<PickedContact>>;
}

/** A temporary JPEG that the caller moves or deletes. */
export interface JpegImage {
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface JpegOptions {
  /** Upper bound of the longer edge. Smaller images are not enlarged. */
  maxEdgePx: number;
  /** From 0 to 1. */
  quality: number;
}

export type PdfInspection =
  { kind: 'readable'; pageCount: number } | { kind: 'locked' } | { kind: 'damaged' };

export interface Images {
  /** Re-encodes an image upright and without metadata. Rejects when it cannot be decoded. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<JpegImage>;
  inspectPdf(uri: string): Promise<PdfInspection>;
  /** Renders one page on white, with its longer edge at `maxEdgePx`. `pageIndex` starts at 0. */
  rasterizePdfPage(uri: string, pageIndex: number, options: JpegOptions): Promise<JpegImage>;
}
