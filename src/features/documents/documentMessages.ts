import {
  MAX_DOCUMENT_PAGE_COUNT,
  MAX_IMPORT_BYTE_COUNT,
  MAX_PACKET_PAGE_COUNT,
} from '../../domain/limits';
import type { ImportFailure } from '../../services/pageImport';

const BYTES_PER_MEGABYTE = 1_000_000;

export function describeImportFailure(failure: ImportFailure): { title: string; message: string } {
  switch (failure.kind) {
    case 'damaged':
      return {
        title: 'That file is damaged',
        message: 'It couldn’t be read. Try another copy, or scan the paper.',
      };
    case 'diskFull':
      return {
        title: 'This iPhone’s storage is full',
        message: 'Free up some space, then add it again.',
      };
    case 'empty':
      return {
        title: 'That file is empty',
        message: 'It may not have finished downloading. Try another copy.',
      };
    case 'locked':
      return {
        title: 'That PDF is locked with a password',
        message: 'Save a copy without the password, then add the copy.',
      };
    case 'oversized':
      return {
        title: 'That file is too large',
        message: `Files can be up to ${MAX_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE} MB. Try a smaller copy, or scan the pages you need.`,
      };
    case 'unsupported':
      return {
        title: 'That kind of file can’t be added',
        message: 'Choose a PDF, or a JPEG, PNG or HEIC picture.',
      };
    case 'tooManyPages':
      return {
        title: 'That’s too many pages',
        message: `A document holds up to ${MAX_DOCUMENT_PAGE_COUNT} pages, and this would have ${failure.pageCount}. Add it in parts.`,
      };
  }
}

export function describePacketLimit(packetPageCount: number): string {
  return `The packet holds up to ${MAX_PACKET_PAGE_COUNT} pages, and this would make ${packetPageCount}. Turn off Packet on another document first.`;
}

export function describePacketDocumentCount(count: number): string {
  if (count === 0) return 'None print behind the emergency page';
  return `${count} ${count === 1 ? 'prints' : 'print'} behind the emergency page`;
}
