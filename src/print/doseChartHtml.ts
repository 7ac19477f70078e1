import { NO_BREAK_SPACE } from '../domain/text';
import type { LocalDate } from '../domain/time';
import { formatDatePattern } from '../domain/timeFormat';
import { createAllergyBand } from './allergyList';
import type { ChartCell, ChartRow, DoseChartContent } from './doseChartContent';
import { html, type Html, type HtmlValue } from './html';
import type { PageFit } from './pageFit';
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
import { MIN_FONT_SIZE_PT, type Density } from './styles';

export const DOSE_CHART_TITLE = 'Weekly dose chart';

/** Longer details take the row's full width, where they need fewer lines. */
const MAX_INLINE_DETAILS_LENGTH = 90;

/** A row is a block that holds a table, so that a page can end after any row. */
function createCss({ gapPt }: Density): string {
  return `
    .group { margin-top: ${gapPt * 2}pt; }
    .grid { margin: -1px 1pt 0; break-inside: avoid; }
    .grid td {
      padding: ${gapPt * 0.75}pt 1pt; border: 1px solid #777;
      font-size: ${MIN_FONT_SIZE_PT}pt; text-align: center; vertical-align: middle;
    }
    .grid td:first-child {
      width: 26%; padding-left: 5pt; padding-right: 3pt; font-size: 1em; text-align: left;
    }
    .grid.dates td { background: #f1f0ea; }
    .grid .none { color: #555; background: #e4e4e4; }
    .grid .blank { height: ${28 + gapPt * 5}pt; vertical-align: top; }
    .grid .checkbox { display: block; margin: 0 auto 1pt; }
  `;
}

interface GridOptions {
  /** A time, or `As needed`. */
  title: string;
  dates: LocalDate[];
  /** WebKit does not repeat headings on a new page, so a longer chart names them in every row. */
  hasRowLabels: boolean;
}

function createCell(cell: ChartCell, label: HtmlValue): Html {
  switch (cell.kind) {
    case 'none':
      return html`<td class="none">${label}No dose</td>`;
    case 'recorded':
      return html`<td>${label}<b>${cell.text}</b></td>`;
    case 'asNeeded':
      return html`<td class="blank">${label}<b>${cell.givenTexts.join('\n')}</b></td>`;
    case 'open': {
      const amount = cell.amount?.replace(NO_BREAK_SPACE, ' ') ?? 'Amount: ______';
      const note = cell.note && html`<p><b>${cell.note}</b></p>`;
      return html`<td>${label}${CHECKBOX}${amount}${note}</td>`;
    }
  }
}

function createGridRow(
  { name, details, cells }: ChartRow,
  { title, dates, hasRowLabels }: GridOptions,
): Html {
  const createLabel = (text: HtmlValue) => hasRowLabels && html`<p class="small">${text}</p>`;
  const dayLabels = dates.map((date) => createLabel(formatDatePattern(date, 'EEE MMM d')));
  const isInline = details.length <= MAX_INLINE_DETAILS_LENGTH;
  const detailsBlock = html`<p class="small">${details}</p>`;
  const detailsRow = html`<tr>
    <td colspan="${cells.length + 1}">
      <p class="small"><b>${name}:</b> ${details}</p>
    </td>
  </tr>`;
  return html`<div class="grid">
    <table>
      <tr>
        <td>${createLabel(html`<b>${title}</b>`)}<b>${name}</b>${isInline && detailsBlock}</td>
        ${cells.map((cell, index) => createCell(cell, dayLabels[index]))}
      </tr>
      ${!isInline && detailsRow}
    </table>
  </div>`;
}

/** The first heading of the chart has the dates, and the others only the weekdays. */
function createHeading({ title, dates }: GridOptions, hasDates: boolean): Html {
  const dateCells = dates.map(
    (date) =>
      html`<td>
        <b>${formatDatePattern(date, 'EEEE')}</b>
        ${hasDates && html`<p>${formatDatePattern(date, 'MMM d')}</p>`}
      </td>`,
  );
  return html`<div class="grid dates">
    <table>
      <tr>
        <td><b class="large">${title}</b></td>
        ${dateCells}
      </tr>
    </table>
  </div>`;
}

function createGrids({ dates, groups, asNeeded }: DoseChartContent, pageCount: number): Html[] {
  return [...groups, { time: 'As needed', rows: asNeeded }]
    .filter(({ rows }) => rows.length > 0)
    .map(({ time, rows }, groupIndex) => {
      const options = { title: time, dates, hasRowLabels: pageCount > 1 };
      const [firstRow, ...otherRows] = rows.map((row) => createGridRow(row, options));
      return html`<div class="group unbroken">
          ${createHeading(options, groupIndex === 0)}${firstRow}
        </div>
        ${otherRows}`;
    });
}

export function createDoseChartHtml(
  content: DoseChartContent,
  stampLines: string[],
  { density, pageCount }: PageFit,
): Html {
  const { header, range, groups, asNeeded, notDue } = content;
  const notDueRows = notDue.map(({ name, details }) => createRow(html`<b>${name}</b> ${details}`));
  return createDocument({ title: DOSE_CHART_TITLE, density, css: createCss(density) }, [
    createHeader(header, {
      label: DOSE_CHART_TITLE,
      stampLines,
      extraLine: html`<b>${formatPrintedRange(range)}</b>`,
    }),
    createContinuationBand('chart', pageCount),
    createAllergyBand(content.allergies),
    createWarningBand(content.conflicts),
    groups.length === 0 && createParagraph('No doses are scheduled on these days.'),
    createGrids(content, pageCount),
    asNeeded.length > 0 && html`<p class="small text">Write the time of each as-needed dose.</p>`,
    notDue.length > 0 && createSection('No dose on these days', notDueRows),
    createFooter(header, 'End of dose chart'),
  ]);
}
