import { type } from 'arktype';

import { MAX_DOCUMENT_PAGE_COUNT } from '../limits';
import { idSchema, nameSchema, pixelSizeSchema } from './primitives';

export const documentSchema = type({
  title: nameSchema,
  category: "'insurance' | 'id' | 'powerOfAttorney' | 'advanceDirective' | 'other'",
  pageCount: type('number.integer >= 1').atMost(MAX_DOCUMENT_PAGE_COUNT),
  isInPacket: 'boolean',
  packetOrder: 'number',
});

/** Immutable, with a JPEG asset. */
export const documentPageSchema = pixelSizeSchema.and({
  documentId: idSchema,
  pageIndex: 'number.integer >= 0',
});
