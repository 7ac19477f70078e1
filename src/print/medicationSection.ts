import { html, type Html, type HtmlValue } from './html';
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

const SCHEDULE_WIDTH_PERCENTS = [27, 30, 25, 18];
const ROW_WIDTH_PERCENTS = [84, 16];
/** Longer instructions take the row's full width, where they need fewer lines. */
const MAX_INLINE_DOSE_LENGTH = 30;

/** `details` run below the four `scheduleCells` and beside `lastDose`. */
function createLayout(scheduleCells: HtmlValue[], details: HtmlValue[], lastDose: HtmlValue): Html {
  const detailLines = details
    .filter(Boolean)
    .map((detail) => html`<p class="detail">${detail}</p>`);
  const schedule = [createCells(SCHEDULE_WIDTH_PERCENTS, scheduleCells), detailLines];
  return createCells(ROW_WIDTH_PERCENTS, [schedule, lastDose]);
}

function createMedicationRow(line: MedicationLine): Html {
  const { name, dose, instructions, frequency, isDaily, times, purpose, notes, lastDose } = line;
  const doseText = [dose, instructions].filter(Boolean).join('. ');
  const isInline = instructions === '' || doseText.length <= MAX_INLINE_DOSE_LENGTH;
  const scheduleCells = [
    html`<b>${name}</b>`,
    isInline ? doseText : dose,
    [isDaily ? frequency : html`<b>${frequency}</b>`, times && `, ${times}`],
    purpose,
  ];
  const details = [
    !isInline && `Instructions: ${instructions}`,
    notes.length > 0 && html`<b>${notes.join('. ')}</b>`,
  ];
  const lastDoseCell = lastDose ? createLines([lastDose.time, lastDose.amount]) : NONE_RECORDED;
  return createRow(createLayout(scheduleCells, details, lastDoseCell));
}

export function createMedicationSection({ lines, conflicts }: MedicationList): Html {
  const headings = html`<div class="row headings small">
    ${createLayout(['Medication', 'Dose', 'When', 'For'], [], 'Last recorded dose')}
  </div>`;
  const rows = lines.map((line, index) => [index === 0 && headings, createMedicationRow(line)]);
  return html`${createWarningBand(conflicts.map((conflict) => html`<b>${conflict}</b>`))}
  ${createSection(formatCountedTitle('Current medications', lines.length), rows)}`;
}
