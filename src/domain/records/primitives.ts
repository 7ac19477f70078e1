import { type } from 'arktype';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_QUANTITY_THOUSANDTHS } from '../limits';
import { isValidDate } from '../time';

const MAX_INSTANT = Date.UTC(9999, 0, 1);

/** IDs become file names and CloudKit record names, so their alphabet is restricted. */
export const idSchema = type(/^[A-Za-z0-9][\w-]{0,254}$/);
/** Epoch milliseconds. */
export const instantSchema = type.number.atLeast(0).atMost(MAX_INSTANT);
export const dateSchema = type('string').narrow((text) => isValidDate(text));
export const timeSchema = type(/^(?:[01]\d|2[0-3]):[0-5]\d$/);
export const shortTextSchema = type.string.atMostLength(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.atLeastLength(1);
export const noteSchema = type.string.atMostLength(MAX_NOTE_LENGTH);
export const quantitySchema = type('number.integer >= 0').atMost(MAX_QUANTITY_THOUSANDTHS);
export const positiveQuantitySchema = quantitySchema.atLeast(1);
export const pixelSizeSchema = type({
  widthPx: 'number.integer > 0',
  heightPx: 'number.integer > 0',
});
