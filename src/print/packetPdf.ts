import type { PageLayout, RenderedPdf } from '../platform/output';
import { html, type Html } from './html';
import { countAttachedPages } from './packetAttachments';
import type { PacketContent } from './packetContent';
import { createSummary, createSummaryCss, type SummaryOptions } from './packetSummary';
import { getSafeContentHeightPx } from './pageLayout';
import { createDocument, createIdentityLine, createJpegImage } from './pageParts';
import type { PdfRenderer } from './PdfRenderer';
import type { RenderContext } from './printout';
import { DEFAULT_DENSITY, MIN_FONT_SIZE_PT, type Density } from './styles';

export const PACKET_TITLE = 'Emergency packet';

const ACCENT_COLOR = '#b3261e';
/** The caption of an attached page, with spare height. */
const CAPTION_HEIGHT_PX = 64;

const TIGHTER_DENSITIES: Density[] = [
  { fontSizePt: 9.5, gapPt: 3 },
  { fontSizePt: 9, gapPt: 2 },
  { fontSizePt: MIN_FONT_SIZE_PT, gapPt: 1.25 },
];

interface PacketOptions extends SummaryOptions {
  density: Density;
  layout: PageLayout;
}

export function createPacketHtml(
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

/** Tightens the summary until it fits one page. At the floor, it continues on further pages. */
async function fitSummary(
  content: PacketContent,
  initialOptions: PacketOptions,
  renderer: PdfRenderer,
): Promise<{ pdf: RenderedPdf; options: PacketOptions }> {
  const remainingDensities = [...TIGHTER_DENSITIES];
  let options = initialOptions;
  let pdf = await renderer.renderPdf(createPacketHtml(content, options));
  // The continuation notice can itself add a page, so a new page count is measured again.
  while (pdf.pageCount > options.summaryPageCount) {
    await renderer.deletePdf(pdf);
    const density = remainingDensities.shift();
    options = density ? { ...options, density } : { ...options, summaryPageCount: pdf.pageCount };
    pdf = await renderer.renderPdf(createPacketHtml(content, options));
  }
  return { pdf, options };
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
            ${createIdentityLine(header, `Page ${pageNumber} of ${totalPageCount}`)}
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
  const { pdf, options } = await fitSummary(
    content,
    { stampLines, photo, layout, density: DEFAULT_DENSITY, summaryPageCount: 1 },
    renderer,
  );
  if (countAttachedPages(attachments) === 0) return pdf;
  await renderer.deletePdf(pdf);
  const attachedPages = await createAttachedPages(content, options.summaryPageCount, renderer);
  return renderer.renderPdf(createPacketHtml(content, options, attachedPages));
}
