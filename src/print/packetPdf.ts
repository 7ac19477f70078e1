import type { PageLayout, RenderedPdf } from '../platform/output';
import { html, type Html } from './html';
import { countAttachedPages } from './packetAttachments';
import type { PacketContent } from './packetContent';
import { createSummary, createSummaryCss, type SummaryOptions } from './packetSummary';
import { getSafeContentHeightPx } from './pageLayout';
import { createDocument, createJpegImage } from './pageParts';
import type { PdfRenderer } from './PdfRenderer';
import type { RenderContext } from './printout';
import { formatBirthDate, type PrintoutHeader } from './printoutHeader';
import { DEFAULT_DENSITY, MIN_FONT_SIZE_PT, type Density } from './styles';

export const PACKET_TITLE = 'Emergency packet';

const ACCENT_COLOR = '#b3261e';
/** The caption of an attached page, with spare height. */
const CAPTION_HEIGHT_PX = 72;

const PREFERRED_DENSITIES: Density[] = [
  DEFAULT_DENSITY,
  { fontSizePt: 9.5, lineHeight: 1.2, gapPt: 3 },
  { fontSizePt: 9, lineHeight: 1.15, gapPt: 2 },
];
const TIGHTEST_DENSITY: Density = { fontSizePt: MIN_FONT_SIZE_PT, lineHeight: 1.12, gapPt: 1.25 };

interface PacketOptions extends SummaryOptions {
  density: Density;
  layout: PageLayout;
}

function createPacketHtml(
  content: PacketContent,
  options: PacketOptions,
  attachedPages: Html[] = [],
): Html {
  const { density, layout } = options;
  const css = `${createSummaryCss(density, layout)}
    .attachment { break-before: page; }
    .caption { margin-bottom: 8pt; padding-bottom: 3pt; border-bottom: 0.5pt solid #999; }
    .attachment img {
      display: block; margin: 0 auto;
      max-width: 100%; max-height: ${getSafeContentHeightPx(layout) - CAPTION_HEIGHT_PX}px;
    }`;
  return createDocument({ title: PACKET_TITLE, accentColor: ACCENT_COLOR, density, css }, [
    createSummary(content, options),
    attachedPages,
  ]);
}

/** Tightens the summary until it fits one page. At `TIGHTEST_DENSITY`, it continues on further pages. */
async function fitSummary(
  content: PacketContent,
  baseOptions: Omit<PacketOptions, 'density' | 'summaryPageCount'>,
  renderer: PdfRenderer,
): Promise<{ pdf: RenderedPdf; options: PacketOptions }> {
  for (const density of PREFERRED_DENSITIES) {
    const options = { ...baseOptions, density, summaryPageCount: 1 };
    const pdf = await renderer.renderPdf(createPacketHtml(content, options));
    if (pdf.pageCount === 1) return { pdf, options };
    await renderer.deletePdf(pdf);
  }
  const options = { ...baseOptions, density: TIGHTEST_DENSITY };
  const pdf = await renderer.renderWithPageCount((summaryPageCount) =>
    createPacketHtml(content, { ...options, summaryPageCount }),
  );
  return { pdf, options: { ...options, summaryPageCount: pdf.pageCount } };
}

/** One line whatever the name's length, so that the image below it always fits its page. */
function createCaption(header: PrintoutHeader, pageText: string): Html {
  return html`<table>
    <tr>
      <td class="truncated"><b>${header.personName}</b></td>
      <td class="right">${formatBirthDate(header)} · ${pageText}</td>
    </tr>
  </table>`;
}

async function createAttachedPages(
  { header, attachments }: PacketContent,
  summaryPageCount: number,
  { platform }: PdfRenderer,
): Promise<Html[]> {
  const totalPageCount = summaryPageCount + countAttachedPages(attachments);
  const attachedPages: Html[] = [];
  for (const { title, pageCount, pages } of attachments) {
    for (const { pageIndex, uri } of pages) {
      const pageNumber = summaryPageCount + attachedPages.length + 1;
      attachedPages.push(
        html`<div class="attachment">
          <div class="caption small">
            ${createCaption(header, `Page ${pageNumber} of ${totalPageCount}`)}
            <p class="truncated">
              ${title}${pageCount > 1 && ` (${pageIndex + 1} of ${pageCount})`}
            </p>
          </div>
          ${createJpegImage(await platform.files.readBase64(uri))}
        </div>`,
      );
    }
  }
  return attachedPages;
}

export async function renderPacketPdf(
  content: PacketContent,
  { renderer, stampLines }: Pick<RenderContext, 'renderer' | 'stampLines'>,
): Promise<RenderedPdf> {
  const { photoUri, attachments } = content;
  const { platform, layout } = renderer;
  const photo =
    photoUri === null ? null : createJpegImage(await platform.files.readBase64(photoUri));
  const { pdf, options } = await fitSummary(content, { stampLines, photo, layout }, renderer);
  if (countAttachedPages(attachments) === 0) return pdf;
  await renderer.deletePdf(pdf);
  const attachedPages = await createAttachedPages(content, options.summaryPageCount, renderer);
  return renderer.renderPdf(createPacketHtml(content, options, attachedPages));
}
