export type FileFormat = 'jpeg' | 'png' | 'heic' | 'pdf';

/** A PDF's signature may start anywhere in its first kilobyte. */
export const FILE_HEADER_BYTE_COUNT = 1024;

/** Identifies a file by its signature, because a file name's extension can be wrong or absent. */
export function detectFileFormat(header: Uint8Array): FileFormat | null {
  const text = String.fromCharCode(...header);
  if (text.startsWith('\xFF\xD8\xFF')) return 'jpeg';
  if (text.startsWith('\x89PNG\r\n')) return 'png';
  if (/^ftyp(hei[cmsx]|hev[cx]|mif1|msf1)/.test(text.slice(4))) return 'heic';
  // A zip archive can hold an uncompressed PDF near its start.
  return text.includes('%PDF-') && !text.startsWith('PK') ? 'pdf' : null;
}
