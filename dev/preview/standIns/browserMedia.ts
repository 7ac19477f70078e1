import { base64 } from '@scure/base';

import type {
  Images,
  JpegOptions,
  PdfInspection,
  PickedFile,
  Pickers,
  PickResult,
} from '../../../src/platform/media';
import type { FakeFiles } from '../../../test/fakes/FakeFiles';
import { readResponseBytes, requestServer } from '../serverRequest';

const SAMPLE_CONTACT = {
  name: 'Rosa Delgado',
  phoneNumbers: [
    { label: 'mobile', number: '(555) 010-0188' },
    { label: 'work', number: '(555) 010-0190' },
  ],
};

/** Returns JPEG bytes for one page, or for every page when `pageIndex` is omitted. */
export async function rasterizePdf(
  bytes: Uint8Array,
  options: JpegOptions,
  pageIndex?: number,
): Promise<Uint8Array[]> {
  const query = new URLSearchParams({ options: JSON.stringify({ ...options, pageIndex }) });
  const response = await requestServer(`/pdf/rasterize?${query}`, bytes);
  return ((await response.json()) as string[]).map((page) => base64.decode(page));
}

export function createBrowserImages(files: FakeFiles): Images {
  const encodeBytes = async (
    bytes: Uint8Array | undefined,
    { maxEdgePx, quality }: JpegOptions,
  ) => {
    const bitmap = await createImageBitmap(new Blob([bytes as BlobPart]));
    const scale = Math.min(1, maxEdgePx / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(
      Math.ceil(bitmap.width * scale),
      Math.ceil(bitmap.height * scale),
    );
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return {
      uri: files.createTemporaryFile(await jpeg.bytes(), 'jpg'),
      widthPx: canvas.width,
      heightPx: canvas.height,
    };
  };

  return {
    encodeJpeg: (sourceUri, options) => encodeBytes(files.getBytes(sourceUri), options),
    async inspectPdf(uri) {
      const response = await requestServer('/pdf/inspect', files.getBytes(uri));
      return (await response.json()) as PdfInspection;
    },
    async rasterizePdfPage(uri, pageIndex, options) {
      const [page] = await rasterizePdf(files.getBytes(uri), options, pageIndex);
      return encodeBytes(page, options);
    },
  };
}

export function createBrowserPickers(files: FakeFiles, isDenied: () => boolean): Pickers {
  const createPickedFile = (name: string, bytes: Uint8Array): PickResult<PickedFile> => {
    const uri = files.createTemporaryFile(
      bytes,
      encodeURIComponent(name.slice(name.lastIndexOf('.') + 1)),
    );
    return { kind: 'picked', value: { uri, name, byteCount: bytes.length } };
  };

  const chooseFile = async (accept: string): Promise<PickResult<PickedFile>> => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    await new Promise((resolve) => {
      input.onchange = input.oncancel = resolve;
      input.click();
    });
    const file = input.files?.[0];
    return file ? createPickedFile(file.name, await file.bytes()) : { kind: 'canceled' };
  };

  return {
    async takePhoto() {
      if (isDenied()) return { kind: 'permissionDenied' };
      const response = await requestServer('/sample/discharge-notes-1.jpg');
      return createPickedFile('photo.jpg', await readResponseBytes(response));
    },
    pickPhoto: async () => (isDenied() ? { kind: 'permissionDenied' } : chooseFile('image/*')),
    pickFile: (purpose) => chooseFile(purpose === 'backup' ? '.zip' : 'image/*,.heic,.pdf'),
    pickContact: async () =>
      isDenied() ? { kind: 'permissionDenied' } : { kind: 'picked', value: SAMPLE_CONTACT },
  };
}
