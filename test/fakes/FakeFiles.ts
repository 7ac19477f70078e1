import { base64 } from '@scure/base';

import type { FileReader, Files, FileWriter } from '../../src/platform/files';
import { Emitter } from './Emitter';

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export class FakeFiles implements Files {
  readonly documentDirectoryUri = 'file:///documents';
  readonly cacheDirectoryUri = 'file:///cache';
  readonly contents = new Map<string, Uint8Array>();
  /** Emits the URI of each written or deleted file. */
  readonly changes = new Emitter<string>();
  isDiskFull = false;
  private temporaryFileCount = 0;

  getBytes(uri: string): Uint8Array {
    const bytes = this.contents.get(uri);
    if (!bytes) throw new Error(`No file at uri ${uri}`);
    return bytes;
  }

  setBytes(uri: string, bytes: Uint8Array): void {
    if (this.isDiskFull) throw new Error(`No space left on device for uri ${uri}`);
    this.contents.set(uri, bytes);
    this.changes.emit(uri);
  }

  /** Stores `bytes` under a new cache URI, as a picker or renderer does. */
  createTemporaryFile(bytes: Uint8Array, extension: string): string {
    this.temporaryFileCount += 1;
    const uri = `${this.cacheDirectoryUri}/temporary-${this.temporaryFileCount}.${extension}`;
    this.setBytes(uri, bytes);
    return uri;
  }

  getByteCount(uri: string): number | null {
    return this.contents.get(uri)?.length ?? null;
  }

  listDirectory(uri: string): string[] {
    const names = this.listDescendantUris(uri).map((fileUri) =>
      decodeURIComponent(fileUri.slice(uri.length + 1).replace(/\/.*/, '')),
    );
    return [...new Set(names)];
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    return this.getBytes(uri);
  }

  async readBase64(uri: string): Promise<string> {
    return base64.encode(this.getBytes(uri));
  }

  async writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    this.setBytes(uri, bytes);
  }

  openReader(uri: string): FileReader {
    const bytes = this.getBytes(uri);
    return {
      byteCount: bytes.length,
      read: (offset, byteCount) => bytes.slice(offset, offset + byteCount),
      close: () => undefined,
    };
  }

  openWriter(uri: string): FileWriter {
    const chunks: Uint8Array[] = [];
    this.setBytes(uri, new Uint8Array());
    return {
      append: (bytes) => chunks.push(bytes.slice()),
      close: () => this.setBytes(uri, concatenateChunks(chunks)),
    };
  }

  async move(sourceUri: string, destinationUri: string): Promise<void> {
    this.setBytes(destinationUri, this.getBytes(sourceUri));
    await this.delete(sourceUri);
  }

  async delete(uri: string): Promise<void> {
    for (const fileUri of [uri, ...this.listDescendantUris(uri)]) {
      if (this.contents.delete(fileUri)) this.changes.emit(fileUri);
    }
  }

  private listDescendantUris(directoryUri: string): string[] {
    return [...this.contents.keys()].filter((uri) => uri.startsWith(`${directoryUri}/`));
  }
}
