import { useEffect, useMemo, useState, type ReactElement } from 'react';

import type {
  DateTimePickerProps,
  FileImageProps,
  NativeViews,
  PdfViewProps,
} from '../../../src/platform/views';
import type { FakePlatform } from '../../../test/fakes/createFakePlatform';
import { rasterizePdf } from './browserMedia';

const PREVIEW_JPEG_OPTIONS = { maxEdgePx: 1400, quality: 0.85 };

function createImageUrl(bytes: Uint8Array | undefined): string {
  return URL.createObjectURL(new Blob([bytes as BlobPart], { type: 'image/jpeg' }));
}

function DateTimePicker({
  label,
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      className="picker"
      aria-label={label}
      type={mode}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => target.value !== '' && onChange(target.value)}
    />
  );
}

export function createBrowserViews({ files, views }: FakePlatform): NativeViews {
  function FileImage({ uri, ...props }: FileImageProps): ReactElement {
    const imageUrl = useMemo(() => createImageUrl(files.contents.get(uri)), [uri]);
    return <views.FileImage uri={imageUrl} {...props} />;
  }

  function PdfView({ uri, label, backgroundColor, onError }: PdfViewProps): ReactElement {
    const [pageUrls, setPageUrls] = useState<string[] | null>([]);
    useEffect(() => {
      files
        .readBytes(uri)
        .then((bytes) => rasterizePdf(bytes, PREVIEW_JPEG_OPTIONS))
        .then(
          (pages) => setPageUrls(pages.map(createImageUrl)),
          () => setPageUrls(null),
        );
    }, [uri]);
    useEffect(() => {
      if (pageUrls === null) onError();
    }, [pageUrls, onError]);
    return (
      <div
        role="img"
        aria-label={label}
        style={{ flex: '1 1 0', overflow: 'auto', backgroundColor }}
      >
        {pageUrls?.map((url) => (
          <img
            key={url}
            src={url}
            alt=""
            style={{ display: 'block', width: '100%', marginBottom: 12 }}
          />
        ))}
      </div>
    );
  }

  return { ...views, DateTimePicker, FileImage, PdfView };
}
