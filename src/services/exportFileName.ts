import type { PrintoutHeader } from '../print/printoutHeader';

// Keeps a name of 4-byte characters within the 255-byte limit of a file name.
const MAX_NAME_CHARACTER_COUNT = 48;

/** `Margaret Ellis - Emergency packet - 2027-01-12.pdf`. */
export function formatExportFileName(
  title: string,
  header: PrintoutHeader,
  extension: 'pdf' | 'zip',
): string {
  const safeName = header.personName.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ').trim();
  const shortName = Array.from(safeName).slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  const baseName = [shortName, title, header.display.today].filter(Boolean).join(' - ');
  return `${baseName}.${extension}`;
}
