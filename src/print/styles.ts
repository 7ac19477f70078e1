/** No printed text is smaller. */
export const MIN_FONT_SIZE_PT = 8.5;

/** How tightly a page is set. `gapPt` is the padding of a row; other spacing is a multiple of it. */
export interface Density {
  fontSizePt: number;
  lineHeight: number;
  gapPt: number;
}

export const DEFAULT_DENSITY: Density = { fontSizePt: 10, lineHeight: 1.25, gapPt: 4 };
export const TIGHTEST_DENSITY: Density = {
  fontSizePt: MIN_FONT_SIZE_PT,
  lineHeight: 1.12,
  gapPt: 1.25,
};

/** Loosest first. */
export const DENSITIES: Density[] = [
  DEFAULT_DENSITY,
  { fontSizePt: 9.5, lineHeight: 1.2, gapPt: 3 },
  { fontSizePt: 9, lineHeight: 1.15, gapPt: 2 },
  TIGHTEST_DENSITY,
];

/**
 * Block and table layout only, which WebKit paginates reliably. It ignores `break-inside` on table
 * rows, so each row is a block that holds a table of its own.
 */
export function createBaseCss({ fontSizePt, lineHeight, gapPt }: Density): string {
  return `
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
    body {
      font: ${fontSizePt}pt/${lineHeight} Helvetica, Arial, sans-serif;
      color: #111; overflow-wrap: break-word;
    }
    table { width: 100%; table-layout: fixed; border-collapse: collapse; }
    td { vertical-align: top; }
    h1 { font-size: 2.2em; line-height: 1.15; }
    h2, .label {
      font-size: ${MIN_FONT_SIZE_PT}pt; font-weight: bold;
      letter-spacing: 0.06em; text-transform: uppercase;
    }
    h2 {
      margin-top: ${gapPt * 2 + 3}pt; padding-bottom: ${gapPt / 2 + 1}pt;
      border-bottom: 0.75pt solid #111; break-after: avoid;
    }
    .label { color: var(--accent); }
    .small { font-size: ${MIN_FONT_SIZE_PT}pt; color: #444; }
    .large { font-size: 1.4em; }
    .right { text-align: right; }
    .truncated { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    .unbroken { break-inside: avoid; }
    .text { padding-top: ${gapPt}pt; }
    .row { padding: ${gapPt}pt 0; border-bottom: 0.5pt solid #ccc; break-inside: avoid; }
    .row td:not(:last-child) { padding-right: 5pt; }
    .row.headings { padding-bottom: 0; border: 0; break-after: avoid; }
    .detail { padding: 1pt 0 0 10pt; }
    .gutter { width: 18pt; }
    header { padding-bottom: ${gapPt * 1.5}pt; border-bottom: 3pt solid var(--accent); }
    .photo { width: 62pt; }
    .photo img { display: block; width: 52pt; height: 52pt; border-radius: 6pt; object-fit: cover; }
    .stamp { width: 155pt; }
    .band { margin-top: ${gapPt * 1.5}pt; padding: ${gapPt + 1}pt 8pt; background: #f1f0ea; }
    .band.warning { border: 1.5pt dashed #111; background: none; }
    .checkbox { display: inline-block; width: 12pt; height: 12pt; border: 1pt solid #111; }
    footer { margin-top: 6pt; padding-top: 4pt; border-top: 0.5pt solid #999; break-inside: avoid; }
  `;
}
