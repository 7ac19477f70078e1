import { html, type Html } from './html';
import type { MedicationLine, MedicationList } from './medicationLines';
import {
  createCells,
  createLines,
  createRow,
  createSection,
  createWarningBand,
  formatCountedTitle,
  NONE_RECORDED,
} from './pageParts';

const COLUMN_HEADINGS = ['Medication', 'Dose', 'When', 'For', 'Last recorded dose'];
const COLUMN_WIDTH_PERCENTS = [23, 24, 22, 15, 16];
/** Longer instructions take the row's full width, where they need fewer lines. */
const MAX_INLINE_INSTRUCTIONS_LENGTH = 24;

function createMedicationRow(line: MedicationLine): Html {
  const { name, dose, instructions, frequency, isDaily, times, purpose, notes, lastDose } = line;
  const isInline = instructions.length <= MAX_INLINE_INSTRUCTIONS_LENGTH;
  const cells = createCells(COLUMN_WIDTH_PERCENTS, [
    html`<b>${name}</b>`,
    [dose, isInline && instructions].filter(Boolean).join('. '),
    [isDaily ? frequency : html`<b>${frequency}</b>`, times && `, ${times}`],
    purpose,
    lastDose ? createLines([lastDose.time, lastDose.amount]) : NONE_RECORDED,
  ]);
  const details = createLines([
    !isInline && `Instructions: ${instructions}`,
    notes.length > 0 && html`<b>${notes.join('. ')}</b>`,
  ]);
  return createRow([cells, details.length > 0 && html`<div class="detail">${details}</div>`]);
}

export function createMedicationSection({ lines, conflicts }: MedicationList): Html {
  const headings = html`<div class="row headings small">
    ${createCells(COLUMN_WIDTH_PERCENTS, COLUMN_HEADINGS)}
  </div>`;
  const rows = lines.map((line, index) => [index === 0 && headings, createMedicationRow(line)]);
  return html`${createWarningBand(conflicts.map((conflict) => html`<b>${conflict}</b>`))}
  ${createSection(formatCountedTitle('Current medications', lines.length), rows)}`;
}
