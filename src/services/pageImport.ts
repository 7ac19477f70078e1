import { detectFileFormat, FILE_HEADER_BYTE_COUNT } from '../domain/fileFormat';
import {
  MAX_DOCUMENT_PAGE_COUNT,
  MAX_IMPORT_BYTE_COUNT,
  MAX_PAGE_BYTE_COUNT,
} from '../domain/limits';
import type { PlatformServices } from '../platform';
import { isDiskFullError, type Files } from '../platform/files';
import type { JpegImage, JpegOptions, PickedFile } from '../platform/media';

export type ImportPlatform = Pick<PlatformServices, 'files' | 'generateId' | 'images'>;

export type ImportFailure =
  | { kind: 'damaged' | 'diskFull' | 'empty' | 'locked' | 'oversized' | 'unsupported' }
  /** `pageCount` includes the pages that the document already has. */
  | { kind: 'tooManyPages'; pageCount: number };

/** A JPEG in a staging directory. `id` becomes the ID of its `documentPage` record. */
export interface StagedPage extends JpegImage {
  id: string;
}

export interface ImportProgress {
  pageIndex: number;
  pageCount: number;
}

export type ImportResult =
  { kind: 'imported'; pages: StagedPage[] } | { kind: 'canceled' } | ImportFailure;

interface ImportOptions {
  stagingDirectoryUri: string;
  existingPageCount: number;
  isCanceled: () => boolean;
  onProgress: (progress: ImportProgress) => void;
}

const TARGET_PAGE_BYTE_COUNT = 450_000;

/** Tried in order. The later steps accept a larger file to keep small print legible. */
const ENCODING_STEPS = [
  { maxEdgePx: 2200, quality: 0.7, maxByteCount: TARGET_PAGE_BYTE_COUNT },
  { maxEdgePx: 2000, quality: 0.5, maxByteCount: TARGET_PAGE_BYTE_COUNT },
  { maxEdgePx: 1700, quality: 0.4, maxByteCount: MAX_PAGE_BYTE_COUNT },
  { maxEdgePx: 1100, quality: 0.4, maxByteCount: MAX_PAGE_BYTE_COUNT },
];

function readHeader(files: Files, uri: string): Uint8Array {
  const reader = files.openReader(uri);
  try {
    return reader.read(0, FILE_HEADER_BYTE_COUNT);
  } finally {
    reader.close();
  }
}

/** Returns null when no encoding step fits `MAX_PAGE_BYTE_COUNT`. */
async function stagePage(
  { files, generateId }: ImportPlatform,
  directoryUri: string,
  encodePage: (options: JpegOptions) => Promise<JpegImage>,
): Promise<StagedPage | null> {
  for (const { maxByteCount, ...jpegOptions } of ENCODING_STEPS) {
    const image = await encodePage(jpegOptions);
    try {
      if ((files.getByteCount(image.uri) ?? Infinity) > maxByteCount) continue;
      const id = generateId();
      const uri = `${directoryUri}/${id}.jpg`;
      await files.move(image.uri, uri);
      return { ...image, id, uri };
    } finally {
      await files.delete(image.uri);
    }
  }
  return null;
}

async function convertFile(
  platform: ImportPlatform,
  file: PickedFile,
  directoryUri: string,
  { existingPageCount, isCanceled, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const { files, images } = platform;
  if (file.byteCount > MAX_IMPORT_BYTE_COUNT) return { kind: 'oversized' };
  const header = readHeader(files, file.uri);
  if (header.length === 0) return { kind: 'empty' };
  const format = detectFileFormat(header);
  if (format === null) return { kind: 'unsupported' };

  // The new name gives decoders the true format, and puts the file within the cleanup at launch.
  const sourceUri = `${directoryUri}/source.${format}`;
  await files.move(file.uri, sourceUri);
  const inspection = format === 'pdf' ? await images.inspectPdf(sourceUri) : null;
  if (inspection && inspection.kind !== 'readable') return inspection;
  const pageCount = inspection?.pageCount ?? 1;
  if (pageCount === 0) return { kind: 'empty' };
  if (existingPageCount + pageCount > MAX_DOCUMENT_PAGE_COUNT) {
    return { kind: 'tooManyPages', pageCount: existingPageCount + pageCount };
  }

  const pages: StagedPage[] = [];
  for (let pageIndex = 0; pageIndex < pageCount && !isCanceled(); pageIndex += 1) {
    onProgress({ pageIndex, pageCount });
    const page = await stagePage(platform, directoryUri, (jpegOptions) =>
      format === 'pdf'
        ? images.rasterizePdfPage(sourceUri, pageIndex, jpegOptions)
        : images.encodeJpeg(sourceUri, jpegOptions),
    );
    if (!page) return { kind: 'oversized' };
    pages.push(page);
  }
  await files.delete(sourceUri);
  return isCanceled() ? { kind: 'canceled' } : { kind: 'imported', pages };
}

/** Converts `file` to JPEG pages and deletes it. Unless the result is `imported`, no file remains. */
export async function importPages(
  platform: ImportPlatform,
  file: PickedFile,
  options: ImportOptions,
): Promise<ImportResult> {
  const directoryUri = `${options.stagingDirectoryUri}/${platform.generateId()}`;
  const result = await convertFile(platform, file, directoryUri, options).catch(
    (error: unknown): ImportFailure => ({ kind: isDiskFullError(error) ? 'diskFull' : 'damaged' }),
  );
  await platform.files.delete(file.uri);
  if (result.kind !== 'imported') await platform.files.delete(directoryUri);
  return result;
}
