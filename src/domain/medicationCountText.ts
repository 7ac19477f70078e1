import { getCountedStrength, isStrengthChange } from './medicationStrength';
import { formatQuantity, getPluralUnit } from './quantity';
import type { Schedule } from './records/medication';
import type { Quantity } from './refillForecast';
import { getDisplayedStep } from './schedule';
import type { DosingValues } from './scheduleDosingValues';
import type { ScheduleDraft } from './scheduleDraft';
import type { LocalDateTime } from './time';

interface CountFieldState {
  supply: Quantity | null;
  /** Null for a new medication. */
  storedSchedule: Schedule | null;
  dosing: DosingValues;
  draft: ScheduleDraft;
}

interface CountFieldText {
  label: string;
  hint: string;
  hasStrengthChange: boolean;
}

/** The text of the form's count field, which names the strength to count while that is edited. */
export function describeCountField(
  { supply, storedSchedule, dosing, draft }: CountFieldState,
  now: LocalDateTime,
): CountFieldText {
  const unitText = getPluralUnit(dosing.unit);
  const supplyText =
    supply?.unit === dosing.unit && formatQuantity(supply.quantityThousandths, supply.unit);
  const storedStrength = storedSchedule ? getDisplayedStep(storedSchedule, now).strength : '';
  const editedStrength = dosing.strength.trim();
  if (!isStrengthChange(storedStrength, editedStrength)) {
    const hint = supplyText
      ? `Now ${supplyText}. Leave this blank to keep that count.`
      : 'Optional. With a count, everyone sees when it’s running low.';
    return { label: `On hand (${unitText})`, hint, hasStrengthChange: false };
  }
  const countedStrength =
    draft.kind === 'changed' ? getCountedStrength(draft.schedule, dosing, now) : editedStrength;
  const sentences = [
    supplyText && `Now ${supplyText} of ${storedStrength}.`,
    countedStrength === editedStrength
      ? 'A new strength needs its own count.'
      : `You can count the ${editedStrength} once it starts.`,
  ];
  return {
    label: `On hand (${unitText} of ${countedStrength})`,
    hint: sentences.filter(Boolean).join(' '),
    hasStrengthChange: true,
  };
}
