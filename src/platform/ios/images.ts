import { requireNativeModule } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Images, JpegImage, JpegOptions } from '../media';

type NativePdfRasterizer = Pick<Images, 'inspectPdf' | 'rasterizePdfPage'>;

async function encodeJpeg(sourceUri: string, options: JpegOptions): Promise<JpegImage> {
  // Bounds at load time decode a large photo directly at the smaller size, and never enlarge.
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: options.maxEdgePx,
    maxHeight: options.maxEdgePx,
  });
  // The garbage collector does not see native bitmaps, and a scan decodes many in a row.
  try {
    const image = await context.renderAsync();
    try {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: options.quality });
      return { uri: saved.uri, widthPx: saved.width, heightPx: saved.height };
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

export function createImages(): Images {
  const rasterizer = requireNativeModule<NativePdfRasterizer>('PdfRasterizer');
  return {
    encodeJpeg,
    inspectPdf: (uri) => rasterizer.inspectPdf(uri),
    rasterizePdfPage: (uri, pageIndex, options) =>
      rasterizer.rasterizePdfPage(uri, pageIndex, options),
  };
}
