import { createAllergyBand } from './allergyList';
import { createFlaggedNoteRows, DATED_ROW_WIDTH_PERCENTS } from './flaggedNotes';
import { html, type Html } from './html';
import { createMedicationSection } from './medicationSection';
import type { PageFit } from './pageFit';
import {
  CHECKBOX,
  createCells,
  createContinuationBand,
  createDocument,
  createFooter,
  createHeader,
  createRow,
  createSection,
  createTextBlocks,
} from './pageParts';
import type { VisitSheetContent } from './visitSheetContent';

export const VISIT_SHEET_TITLE = 'Visit sheet';

const BLANK_LINE_COUNT = 5;
const QUESTION_WIDTH_PERCENTS = [4, 96];

const CSS = `
  .blank-line:last-child { border: 0; }
  .visit { margin-top: 9pt; }
  .blank-line { height: 22pt; border-bottom: 0.5pt solid #999; }
`;

export function createVisitSheetHtml(
  content: VisitSheetContent,
  stampLines: string[],
  { density, pageCount }: PageFit,
): Html {
  const { header, periodText } = content;
  const questionRows = content.questions.map(({ text, isAsked }) =>
    createRow(createCells(QUESTION_WIDTH_PERCENTS, [CHECKBOX, [text, isAsked && ' (asked)']])),
  );
  const changeRows = content.medicationChanges.map(({ date, name, text }) =>
    createRow(createCells(DATED_ROW_WIDTH_PERCENTS, [date, html`<b>${name}</b>`, text])),
  );
  const blankLines = Array.from(
    { length: BLANK_LINE_COUNT },
    () => html`<div class="blank-line"></div>`,
  );
  const notesSection = createSection('What the doctor said', [
    [createTextBlocks([content.notesAfter]), blankLines],
  ]);
  return createDocument({ title: VISIT_SHEET_TITLE, density, css: CSS }, [
    createHeader(header, { label: VISIT_SHEET_TITLE, stampLines }),
    createContinuationBand('sheet', pageCount),
    html`<p class="visit"><b class="large">${content.title}</b><br />${content.details}</p>`,
    createAllergyBand(content.allergies),
    createSection('Questions to ask', questionRows),
    createMedicationSection(content.medications),
    createSection(`Medication changes ${periodText}`, changeRows),
    createSection(`Flagged ${periodText}`, createFlaggedNoteRows(content.flaggedNotes)),
    html`<div class="unbroken">${notesSection}${createFooter(header, 'End of visit sheet')}</div>`,
  ]);
}
