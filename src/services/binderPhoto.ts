import { BINDER_RECORD_ID } from '../domain/records/binder';
import type { PlatformServices } from '../platform';
import { isDiskFullError } from '../platform/files';
import type { JpegImage, PickedFile } from '../platform/media';
import { writeWithAssets } from '../store/assetWrite';
import type { BinderStore } from '../store/BinderStore';
import type { RecordWriter } from '../store/RecordWriter';
import type { WriteResult } from '../store/writeResult';

const PHOTO_JPEG_OPTIONS = { maxEdgePx: 600, quality: 0.8 };

function replacePhotoId(binderStore: BinderStore, writer: RecordWriter, photoId: string | null) {
  const previousPhotoId = binderStore.binder.photoId;
  writer.updateRecord('binder', BINDER_RECORD_ID, { photoId });
  if (previousPhotoId !== null) writer.deleteRecord('photo', previousPhotoId);
}

/** Deletes `file` whatever the result. */
export async function setBinderPhoto(
  { files, images }: Pick<PlatformServices, 'files' | 'images'>,
  binderStore: BinderStore,
  file: PickedFile,
): Promise<WriteResult | { kind: 'damaged' }> {
  let image: JpegImage;
  try {
    image = await images.encodeJpeg(file.uri, PHOTO_JPEG_OPTIONS);
  } catch (error) {
    return { kind: isDiskFullError(error) ? 'diskFull' : 'damaged' };
  } finally {
    await files.delete(file.uri);
  }

  const { uri, widthPx, heightPx } = image;
  const id = binderStore.store.generateId();
  try {
    return await writeWithAssets(binderStore, [{ id, uri }], (writer) => {
      writer.createRecord('photo', { widthPx, heightPx }, id);
      replacePhotoId(binderStore, writer, id);
    });
  } finally {
    await files.delete(uri);
  }
}

export function removeBinderPhoto(binderStore: BinderStore): WriteResult {
  return binderStore.write((writer) => replacePhotoId(binderStore, writer, null));
}

/** Undoes `removeBinderPhoto`. */
export function restoreBinderPhoto(binderStore: BinderStore, photoId: string): WriteResult {
  return binderStore.write((writer) => {
    replacePhotoId(binderStore, writer, photoId);
    writer.restoreRecord('photo', photoId);
  });
}
