import { type } from 'arktype';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';

/** Trims the text, then checks it. Omitting `requiredMessage` makes the field optional. */
function createTextRule(maxLength: number, requiredMessage?: string) {
  return type('string').pipe((text, context) => {
    const trimmedText = text.trim();
    if (requiredMessage && trimmedText === '') return context.error({ message: requiredMessage });
    if (trimmedText.length <= maxLength) return trimmedText;
    const limit = maxLength.toLocaleString('en-US');
    const length = trimmedText.length.toLocaleString('en-US');
    return context.error({ message: `Use ${limit} characters or fewer. This has ${length}.` });
  });
}

type TextRule = ReturnType<typeof createTextRule>;

export function createNameRule(requiredMessage?: string): TextRule {
  return createTextRule(MAX_NAME_LENGTH, requiredMessage);
}

export function createNoteRule(requiredMessage?: string): TextRule {
  return createTextRule(MAX_NOTE_LENGTH, requiredMessage);
}

export const localDateTimeRule = type({ date: 'string', time: 'string' });

export const FUTURE_TIME_MESSAGE = 'That time is still ahead. Choose now or earlier.';
