export interface FileReader {
  readonly byteCount: number;
  /** Returns up to `byteCount` bytes from `offset`; fewer at the end of the file. */
  read(offset: number, byteCount: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  append(bytes: Uint8Array): void;
  close(): void;
}

/**
 * Files addressed by percent-encoded `file://` URIs. The container path changes between app
 * updates, so URIs are never stored. Writes create parent directories and replace existing files.
 */
export interface Files {
  /** Durable directory, without a trailing slash. */
  readonly documentDirectoryUri: string;
  /** Directory that the system may clear, without a trailing slash. */
  readonly cacheDirectoryUri: string;
  /** Returns null when the file does not exist. */
  getByteCount(uri: string): number | null;
  /** Returns the names of a directory's entries, or an empty list when it does not exist. */
  listDirectory(uri: string): string[];
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openReader(uri: string): FileReader;
  openWriter(uri: string): FileWriter;
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing `uri` is not an error. */
  delete(uri: string): Promise<void>;
}

/** Matches SQLITE_FULL, POSIX ENOSPC and Foundation's NSFileWriteOutOfSpaceError. */
export function isDiskFullError(error: unknown): boolean {
  return /disk is full|no space left|enough space|out of space/i.test(String(error));
}
