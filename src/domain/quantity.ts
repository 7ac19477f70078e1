import { MAX_QUANTITY_THOUSANDTHS } from './limits';
import type { DoseUnit } from './records/medication';
import { NO_BREAK_SPACE } from './text';

/** `reason` is user-facing text. */
export type ParseQuantityResult =
  { kind: 'valid'; quantityThousandths: number } | { kind: 'invalid'; reason: string };

const MAX_INPUT_LENGTH = 40;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/g;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) *\/ *(\d+)$/;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const AMBIGUOUS_COMMA_PATTERN = /^([1-9]\d{0,2}),(\d{3})$/;
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

function createInvalidResult(reason: string): ParseQuantityResult {
  return { kind: 'invalid', reason };
}

function convertRatio(numerator: number, denominator: number): ParseQuantityResult {
  if (numerator / denominator > MAX_QUANTITY_THOUSANDTHS / 1000) {
    return createInvalidResult('Enter an amount up to 1000000.');
  }
  if ((numerator * 1000) % denominator !== 0) {
    return createInvalidResult('Enter a number with no more than 3 decimal places, like 0.333.');
  }
  return { kind: 'valid', quantityThousandths: (numerator * 1000) / denominator };
}

/** Parses a non-negative decimal, fraction or mixed number without floating-point error. */
export function parseQuantity(text: string): ParseQuantityResult {
  if (text.trim().length > MAX_INPUT_LENGTH) return createInvalidResult('That number is too long.');
  // The inserted space keeps NFKC from turning "1½" into "11/2".
  const normalized = text
    .replace(VULGAR_FRACTION_PATTERN, ' $&')
    .normalize('NFKC')
    .replaceAll('⁄', '/')
    .trim();
  if (normalized === '') return createInvalidResult('Enter an amount.');
  if (/^[-−]/.test(normalized)) return createInvalidResult('An amount can’t be negative.');

  const ambiguousMatch = AMBIGUOUS_COMMA_PATTERN.exec(normalized);
  if (ambiguousMatch) {
    const grouped = normalized.replace(',', '');
    const decimal = Number(normalized.replace(',', '.'));
    return createInvalidResult(
      `“${normalized}” could mean ${grouped} or ${decimal}. Type it without the comma.`,
    );
  }

  const fractionMatch = FRACTION_PATTERN.exec(normalized);
  if (fractionMatch) {
    const whole = Number(fractionMatch[1] ?? 0);
    const numerator = Number(fractionMatch[2]);
    const denominator = Number(fractionMatch[3]);
    // An improper fraction is usually a mixed number without its space, or a strength like 5/325.
    if (numerator >= denominator) {
      return createInvalidResult(`“${normalized}” is unclear. Type it like 1 1/2 or 1.5.`);
    }
    return convertRatio(whole * denominator + numerator, denominator);
  }

  const ungrouped = GROUPED_DECIMAL_PATTERN.test(normalized)
    ? normalized.replaceAll(',', '')
    : normalized;
  const decimalMatch = DECIMAL_PATTERN.exec(ungrouped);
  if (!decimalMatch || !/\d/.test(ungrouped)) {
    return createInvalidResult('Enter only a number, like 1, 0.5 or 1/2.');
  }
  const decimalDigits = (decimalMatch[2] ?? '').replace(/0+$/, '');
  return convertRatio(Number(`0${decimalMatch[1]}${decimalDigits}`), 10 ** decimalDigits.length);
}

/** Safe dose notation: a leading zero, no trailing zero and no digit grouping. */
export function formatQuantityNumber(quantityThousandths: number): string {
  return String(quantityThousandths / 1000);
}

const PLURAL_UNITS: Record<DoseUnit, string> = {
  tablet: 'tablets',
  capsule: 'capsules',
  mL: 'mL',
  mg: 'mg',
  drop: 'drops',
  unit: 'units',
  patch: 'patches',
  puff: 'puffs',
  spray: 'sprays',
  injection: 'injections',
  application: 'applications',
  packet: 'packets',
  dose: 'doses',
};

export function getPluralUnit(unit: DoseUnit): string {
  return PLURAL_UNITS[unit];
}

/** `half tablet`, `1 tablet`, `1.5 tablets`, `0.5 mL`. */
export function formatQuantity(quantityThousandths: number, unit: DoseUnit): string {
  if (quantityThousandths === 500 && unit === 'tablet') return `half${NO_BREAK_SPACE}tablet`;
  const isSingular = quantityThousandths > 0 && quantityThousandths <= 1000;
  const unitText = isSingular ? unit : getPluralUnit(unit);
  return `${formatQuantityNumber(quantityThousandths)}${NO_BREAK_SPACE}${unitText}`;
}
