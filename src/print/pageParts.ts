import { joinDetails } from '../domain/text';
import { html, Html, type HtmlValue } from './html';
import { formatPageRange } from './pageLayout';
import { formatBirthDate, formatPersonDetails, type PrintoutHeader } from './printoutHeader';
import { createBaseCss, DEFAULT_DENSITY, type Density } from './styles';

export const NONE_RECORDED = 'None recorded';
export const DISCLAIMER = 'Entered by the family. This page is not a medical order.';
export const CHECKBOX = html`<span class="checkbox"></span>`;

// The web view that prints the page would otherwise run scripts and load remote resources.
const CONTENT_SECURITY_POLICY = new Html(
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'",
);

interface DocumentOptions {
  title: string;
  accentColor?: string;
  density?: Density;
  /** Constant text, embedded without escaping. */
  css?: string;
}

export function createDocument(
  { title, accentColor = '#1f6b5a', density = DEFAULT_DENSITY, css = '' }: DocumentOptions,
  body: HtmlValue,
): Html {
  const style = new Html(
    `<style>:root { --accent: ${accentColor}; } ${createBaseCss(density)} ${css}</style>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

export function createLines(lines: readonly HtmlValue[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p>${line}</p>`);
}

export function createWarningBand(lines: readonly HtmlValue[]): Html | null {
  return lines.length > 0 ? html`<div class="band warning">${createLines(lines)}</div>` : null;
}

/** Tells the reader of a first page that there are more. `subject` is a noun, such as `chart`. */
export function createContinuationBand(
  subject: string,
  subjectPageCount: number,
  totalPageCount = subjectPageCount,
): Html | null {
  if (subjectPageCount === 1) return null;
  const text = `This ${subject} continues on ${formatPageRange(2, subjectPageCount - 1)}.`;
  return createWarningBand([html`Page 1 of ${totalPageCount}. <b>${text}</b>`]);
}

export function createJpegImage(base64: string): Html {
  // Base64 holds no markup characters, and escaping would scan megabytes of it.
  return new Html(`<img alt="" src="data:image/jpeg;base64,${base64}">`);
}

interface HeaderOptions {
  label: string;
  stampLines: string[];
  personDetails?: string[];
  extraLine?: HtmlValue;
  photo?: Html | null;
}

export function createHeader(header: PrintoutHeader, options: HeaderOptions): Html {
  const { label, stampLines, personDetails, extraLine, photo } = options;
  const warnings = header.warnings.map((warning) => html`<b>Incomplete:</b> ${warning}`);
  return html`<header>
      <table>
        <tr>
          ${photo && html`<td class="photo">${photo}</td>`}
          <td>
            <p class="label">${label}</p>
            <h1>${header.personName}</h1>
            ${createLines([formatPersonDetails(header, personDetails), extraLine])}
          </td>
          <td class="stamp small right">${createLines(stampLines)}</td>
        </tr>
      </table>
    </header>
    ${createWarningBand(warnings)}`;
}

export function createFooter(header: PrintoutHeader, endText: string): Html {
  const identity = joinDetails([header.personName, formatBirthDate(header), endText]);
  return html`<footer class="small">
    ${createCells([44, 56], [DISCLAIMER, html`<p class="right">${identity}</p>`])}
  </footer>`;
}

/** `Current medications (6)`, or the bare title for none. */
export function formatCountedTitle(title: string, count: number): string {
  return count > 0 ? `${title} (${count})` : title;
}

/** Keeps the heading with the first block, and prints `emptyText` when there are no `blocks`. */
export function createSection(
  title: string,
  blocks: readonly HtmlValue[],
  emptyText = NONE_RECORDED,
): Html {
  const [firstBlock = createParagraph(emptyText), ...otherBlocks] = blocks;
  return html`<div class="unbroken">
      <h2>${title}</h2>
      ${firstBlock}
    </div>
    ${otherBlocks}`;
}

export function createParagraph(text: HtmlValue): Html {
  return html`<p class="text">${text}</p>`;
}

/** Returns one block, or none when every entry of `lines` is empty. */
export function createTextBlocks(lines: readonly string[]): Html[] {
  return lines.some(Boolean) ? [html`<div class="text">${createLines(lines)}</div>`] : [];
}

export function createColumns(left: Html, right: Html): Html {
  return html`<table>
    <tr>
      <td>${left}</td>
      <td class="gutter"></td>
      <td>${right}</td>
    </tr>
  </table>`;
}

/** One line of cells. Lines with the same `widthPercents` align like a table. */
export function createCells(widthPercents: readonly number[], cells: readonly HtmlValue[]): Html {
  return html`<table>
    <tr>
      ${cells.map((cell, index) => html`<td style="width: ${widthPercents[index]}%">${cell}</td>`)}
    </tr>
  </table>`;
}

export function createRow(content: HtmlValue): Html {
  return html`<div class="row">${content}</div>`;
}
