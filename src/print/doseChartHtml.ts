import { NO_BREAK_SPACE } from '../domain/text';
import { formatDatePattern } from '../domain/timeFormat';
import { createAllergyBand } from './allergyList';
import type { ChartCell, ChartRow, DoseChartContent } from './doseChartContent';
import { html, type Html, type HtmlValue } from './html';
import {
  CHECKBOX,
  createContinuationBand,
  createDocument,
  createFooter,
  createHeader,
  createParagraph,
  createRow,
  createSection,
  createWarningBand,
} from './pageParts';
import { formatPrintedRange } from './printoutHeader';
import { MIN_FONT_SIZE_PT } from './styles';

export const DOSE_CHART_TITLE = 'Weekly dose chart';

/** WebKit does not repeat table headings on a new page, so each short grid has its own, with the name. */
const MAX_GRID_ROW_COUNT = 6;
/** Longer details take the row's full width, where they need fewer lines. */
const MAX_INLINE_DETAILS_LENGTH = 90;

const CSS = `
  .grid { margin: 9pt 1pt 0; break-inside: avoid; }
  .grid td {
    padding: 3pt 1pt; border: 0.5pt solid #777;
    font-size: ${MIN_FONT_SIZE_PT}pt; text-align: center; vertical-align: middle;
  }
  .grid td:first-child { width: 27%; padding: 3pt 5pt; font-size: 1em; text-align: left; }
  .grid .dates td { border-bottom: 1.25pt solid #111; background: #f1f0ea; }
  .grid .none { color: #555; background: #e4e4e4; }
  .grid .blank { height: 48pt; vertical-align: top; }
  .grid .checkbox { display: block; margin: 0 auto 1pt; }
`;

function createCell(cell: ChartCell): Html {
  switch (cell.kind) {
    case 'none':
      return html`<td class="none">No dose</td>`;
    case 'recorded':
      return html`<td><b>${cell.text}</b></td>`;
    case 'asNeeded':
      return html`<td class="blank"><b>${cell.givenTexts.join('\n')}</b></td>`;
    case 'open': {
      const amount = cell.amount?.replace(NO_BREAK_SPACE, ' ') ?? 'Amount: ______';
      const note = cell.note && html`<p><b>${cell.note}</b></p>`;
      return html`<td>${CHECKBOX}${amount}${note}</td>`;
    }
  }
}

function createGridRow({ name, details, cells }: ChartRow): Html {
  const isInline = details.length <= MAX_INLINE_DETAILS_LENGTH;
  const detailsBlock = html`<p class="small">${details}</p>`;
  const detailsRow = html`<tr>
    <td colspan="${cells.length + 1}">
      <p class="small"><b>${name}:</b> ${details}</p>
    </td>
  </tr>`;
  return html`<tr>
      <td><b>${name}</b>${isInline && detailsBlock}</td>
      ${cells.map(createCell)}
    </tr>
    ${!isInline && detailsRow}`;
}

function createGrids(
  title: string,
  { header, dates }: DoseChartContent,
  rows: ChartRow[],
): HtmlValue {
  const dateCells = dates.map(
    (date) =>
      html`<td>
        <b>${formatDatePattern(date, 'EEEE')}</b><br />${formatDatePattern(date, 'MMM d')}
      </td>`,
  );
  return Array.from({ length: Math.ceil(rows.length / MAX_GRID_ROW_COUNT) }, (_, gridIndex) => {
    const firstRowIndex = gridIndex * MAX_GRID_ROW_COUNT;
    return html`<div class="grid">
      <table>
        <tr class="dates">
          <td>
            <b class="large">${title}</b>${gridIndex > 0 && ' continued'}
            <p class="small truncated">${header.personName}</p>
          </td>
          ${dateCells}
        </tr>
        ${rows.slice(firstRowIndex, firstRowIndex + MAX_GRID_ROW_COUNT).map(createGridRow)}
      </table>
    </div>`;
  });
}

export function createDoseChartHtml(
  content: DoseChartContent,
  stampLines: string[],
  pageCount: number,
): Html {
  const { header, range, groups, asNeeded, notDue } = content;
  const notDueRows = notDue.map(({ name, details }) => createRow(html`<b>${name}</b> ${details}`));
  return createDocument({ title: DOSE_CHART_TITLE, css: CSS }, [
    createHeader(header, {
      label: DOSE_CHART_TITLE,
      stampLines,
      extraLine: html`<b>${formatPrintedRange(range)}</b>`,
    }),
    createContinuationBand('chart', pageCount),
    createAllergyBand(content.allergies),
    createWarningBand(content.conflicts),
    groups.length === 0 && createParagraph('No doses are scheduled on these days.'),
    groups.map(({ time, rows }) => createGrids(time, content, rows)),
    createGrids('As needed', content, asNeeded),
    asNeeded.length > 0 && html`<p class="small text">Write the time of each as-needed dose.</p>`,
    notDue.length > 0 && createSection('No dose on these days', notDueRows),
    createFooter(header, 'End of dose chart'),
  ]);
}
