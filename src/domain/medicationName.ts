import { preventLineBreaks } from './text';

const MAX_UNBROKEN_STRENGTH_LENGTH = 16;

/** `Apixaban 5 mg`. A long strength stays breakable so that it cannot overflow its line. */
export function formatMedicationName(name: string, strength: string): string {
  const strengthText =
    strength.length <= MAX_UNBROKEN_STRENGTH_LENGTH ? preventLineBreaks(strength) : strength;
  return `${name} ${strengthText}`.trimEnd();
}
