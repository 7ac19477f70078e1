import type { PageLayout, RenderedPdf } from '../platform/output';
import { html, type Html } from './html';
import { countAttachedPages } from './packetAttachments';
import type { PacketContent } from './packetContent';
import { createSummary, createSummaryCss, type SummaryOptions } from './packetSummary';
import { getRenderOptions, renderFittedPdf, type PageFit } from './pageFit';
import { getSafeContentHeightPx } from './pageLayout';
import { createDocument, createJpegImage } from './pageParts';
import type { PdfRenderer } from './PdfRenderer';
import type { RenderContext } from './printout';
import { formatBirthDate, type PrintoutHeader } from './printoutHeader';
import { TIGHTEST_DENSITY, type Density } from './styles';

export const PACKET_TITLE = 'Emergency packet';

const ACCENT_COLOR = '#b3261e';
/** The caption of an attached page, with spare height. */
const CAPTION_HEIGHT_PX = 72;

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
  const { header, photoUri, attachments } = content;
  const { platform, layout } = renderer;
  const photo =
    photoUri === null ? null : createJpegImage(await platform.files.readBase64(photoUri));
  const getOptions = ({ density, pageCount }: PageFit): PacketOptions => ({
    stampLines,
    photo,
    layout,
    density,
    summaryPageCount: pageCount,
  });
  const { pdf, fit } = await renderFittedPdf(
    renderer,
    header,
    (summaryFit) => createPacketHtml(content, getOptions(summaryFit)),
    TIGHTEST_DENSITY,
  );
  if (countAttachedPages(attachments) === 0) return pdf;
  await renderer.deletePdf(pdf);
  const attachedPages = await createAttachedPages(content, fit.pageCount, renderer);
  return renderer.renderPdf(
    createPacketHtml(content, getOptions(fit), attachedPages),
    getRenderOptions(header, fit),
  );
}
