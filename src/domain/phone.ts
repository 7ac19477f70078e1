import { preventLineBreaks } from './text';

interface PhoneNumber {
  /** As typed, with its extension. */
  label: string;
  url: string;
}

export interface ParsedPhoneField {
  numbers: PhoneNumber[];
  /** True when the field is one number, and no surrounding text could be part of it. */
  isUnambiguous: boolean;
}

interface NumberMatch {
  index: number;
  text: string;
}

const WORD_JOINER = '\u2060';
const LOCAL_DIGIT_COUNT = 7;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

/** Digits that people type beside a number: opening hours, floors, rooms and account numbers. */
const ANNOTATION_PATTERNS = [
  /(?<=[\s(])\d{1,2}(:\d\d)? ?([ap]m)? ?(-|to) ?\d{1,2}(:\d\d)? ?[ap]m\b/gi,
  /(?<=[\s(])(\d{1,2}(:\d\d| ?[ap]m\b|st\b|nd\b|rd\b|th\b)|24 ?(\/ ?7|h|hrs?|hours?)\b)/gi,
  /(?<=[\s(])(\d(-| to )\d(?![\d-])|\d days\b)|(?<=\d ?)\(\d{1,2}\)$/gi,
  /\b(room|rm|suite|ste|apt|unit|rx|acct|account)\b[ .:#]*\d+(?=[,;)]|$| [^\d]| \d{3}-)/gi,
];
const DIGIT_RUN = String.raw`\(?(?:\+ ?)?\(?\d[\d ().\-/]*`;
// Only toll-free numbers are read as spelled with letters, so `555-0119x12` is not.
const TOLL_FREE_CODE = '8(?:00|33|44|55|66|77|88)';
const VANITY_PREFIX = String.raw`(?:\+?1[ .-]*)?(?:\(${TOLL_FREE_CODE}\) ?|${TOLL_FREE_CODE}[.-])|\+?1[ .-]?${TOLL_FREE_CODE} `;
const VANITY_WORD = String.raw`(?=\d{0,3}-?[A-Z]|\d{3}-\d{1,3}[A-Z]{2})(?:[A-Z\d][.-]?){6}[A-Z\d]+`;
const CANDIDATE_PATTERN = new RegExp(`((?:${VANITY_PREFIX})${VANITY_WORD})|${DIGIT_RUN}`, 'gi');
const NORTH_AMERICAN_PATTERN =
  /^(?:\(?(?:\+ ?)?1\)?[ .-]*)?\(?\d{3}\)?[ ./-]*\d{3}[ .-]*\d{4}(?![.-]?\d)|^\d{3}[.-]\d{4}(?![.-]?\d)/;
const EXTENSION_PATTERN =
  /^(?:[ ,;]*\(?(?:extension|extn?|ex|x|#)[ .:#]*(\d{1,6})(?![.-]?\d)|[,;]+(\d{1,6})(?![ .)-]*\d))/i;

function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u2010-\u2015\u2212\u30FC\u00B7_]/g, '-')
    .trim();
}

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Converts letters to keypad digits, and drops the `(0)` that only national calls dial. */
function getDialString(text: string): string {
  const letterIndex = text.search(/[A-Z]/i);
  const digits = getDigits(
    text
      .replace(/^(\(?(?:\+|00)[\d )-]+)\(0\)/, '$1')
      .toUpperCase()
      .replace(/[A-Z]/g, (letter) =>
        String(KEYPAD_LETTERS.findIndex((key) => key.includes(letter))),
      ),
  );
  // Letters past the tenth digit only complete the word.
  const dialedDigits = letterIndex === -1 ? digits : digits.slice(0, digits[0] === '1' ? 11 : 10);
  return text.includes('+') ? `+${dialedDigits}` : dialedDigits;
}

/** Matches a number outside North America, whose digit groups have no fixed shape. */
function matchInternationalNumber(run: string): string | null {
  const [firstPart = '', ...otherParts] = run.split('/');
  // A slash follows either an area code or a complete number.
  const isAreaCode = getDigits(firstPart).length <= LOCAL_DIGIT_COUNT && otherParts.length > 0;
  const text = (isAreaCode ? `${firstPart}/${otherParts[0]}` : firstPart).replace(/\D+$/, '');
  const dialString = getDialString(text);
  const isComplete =
    /^(\+|00|011)[2-9]\d{7,13}$|^0\d{8,11}$/.test(dialString) ||
    (/^[\d ]+$/.test(text) && /^(\d{7,10}|1\d{10})$/.test(dialString));
  return isComplete ? text : null;
}

/** Splits a run of digits and punctuation into numbers, and stops at the first incomplete one. */
function splitDigitRun(run: string, runIndex: number): NumberMatch[] {
  const isNorthAmerican = !/^\(?(0|\+ ?\(?[2-9])/.test(run);
  const text =
    (isNorthAmerican && NORTH_AMERICAN_PATTERN.exec(run)?.[0]) || matchInternationalNumber(run);
  if (!text) return [];
  const restOffset = text.length + (/^[ ./)-]*/.exec(run.slice(text.length))?.[0].length ?? 0);
  return [
    { index: runIndex, text },
    ...splitDigitRun(run.slice(restOffset), runIndex + restOffset),
  ];
}

function maskRange(text: string, index: number, length: number): string {
  return text.slice(0, index) + '|'.repeat(length) + text.slice(index + length);
}

/**
 * Finds the complete numbers in a phone field. An incomplete number is never guessed.
 * libphonenumber-js is unsuitable: it reads `Room 204 555-0119` as area code 204, and finds no
 * local, short or lettered number.
 */
export function parsePhoneField(phone: string): ParsedPhoneField {
  const normalizedText = normalizeCharacters(phone);
  if (/^\d{3,6}$/.test(normalizedText)) {
    return {
      numbers: [{ label: normalizedText, url: `tel:${normalizedText}` }],
      isUnambiguous: true,
    };
  }
  const text = ANNOTATION_PATTERNS.reduce(
    (maskedText, pattern) => maskedText.replace(pattern, '|'),
    normalizedText,
  );
  const matches = [...text.matchAll(CANDIDATE_PATTERN)].flatMap((match) =>
    match[1] ? [{ index: match.index, text: match[1] }] : splitDigitRun(match[0], match.index),
  );

  const numbersByUrl = new Map<string, PhoneNumber>();
  let remainingText = text;
  let hasAreaCode = false;
  for (const match of matches) {
    const dialString = getDialString(match.text);
    const isLocal = dialString.length === LOCAL_DIGIT_COUNT;
    // Earlier digits may be this number's area code, without which it reaches someone else.
    if (isLocal && (hasAreaCode || /\d/.test(remainingText.slice(0, match.index)))) continue;
    hasAreaCode ||= !isLocal;

    const extensionMatch = EXTENSION_PATTERN.exec(text.slice(match.index + match.text.length));
    const extension = extensionMatch?.[1] ?? extensionMatch?.[2];
    // A comma makes the dialer pause before it dials the extension.
    const url = extension ? `tel:${dialString},${extension}` : `tel:${dialString}`;
    const typedText = match.text.includes(')') ? match.text : match.text.replace('(', '');
    numbersByUrl.set(url, { url, label: extension ? `${typedText} ext. ${extension}` : typedText });
    const length = match.text.length + (extensionMatch?.[0].length ?? 0);
    remainingText = maskRange(remainingText, match.index, length);
  }

  const numbers = [...numbersByUrl.values()];
  return { numbers, isUnambiguous: numbers.length === 1 && !/\d/.test(remainingText) };
}

/** Keeps each number on one line. The text around the numbers can still wrap. */
export function formatPhoneField(phone: string): string {
  return phone.replace(/\+?\(?\d[\d ().-]{5,14}\d\b/g, (number) =>
    preventLineBreaks(number).replaceAll('-', `-${WORD_JOINER}`),
  );
}
