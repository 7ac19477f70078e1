import type { DateRange } from '../domain/dateRange';
import type { LogEntry } from '../domain/records';
import { formatCount, joinDetails } from '../domain/text';
import { getLocalDateTime, type LocalDate } from '../domain/time';
import { formatDatePattern, formatTime, type TimeDisplay } from '../domain/timeFormat';
import type { BinderStore } from '../store/BinderStore';
import { createLogRangeQuery, getLogRangeRevision, type LogRangeRevision } from '../store/logRange';
import { formatLogFlags } from './flaggedNotes';
import { html, type Html } from './html';
import { createDocument, createFooter, createHeader, createParagraph } from './pageParts';
import { RENDER_TIMEOUT_MS } from './PdfRenderer';
import type { Printout, RenderContext } from './printout';
import {
  formatPrintedRange,
  getPageFooter,
  readPrintoutHeader,
  type PrintoutContent,
} from './printoutHeader';

const TITLE = 'Care log';
const CHUNK_ENTRY_COUNT = 100;
const TIMEOUT_PER_ENTRY_MS = 20;
/** The share of the progress bar that reading takes. The renderer reports no progress. */
const READING_PROGRESS_FRACTION = 0.8;

const CSS = `
  .entry { padding-left: 62pt; }
  .time { float: left; margin-left: -62pt; }
`;

/** Holds no entries, which can number thousands; `revision` changes when they do. */
export interface LogExportContent extends PrintoutContent {
  range: DateRange;
  revision: LogRangeRevision;
}

function createEntryBlock(
  binderStore: BinderStore,
  entry: LogEntry,
  timeText: string,
  headingDate: LocalDate | null,
): Html {
  const flags = formatLogFlags(entry);
  const author = binderStore.getMemberName(entry.createdBy);
  const row = html`<div class="row entry">
    <p class="time">${timeText}</p>
    ${flags && html`<p><b>${flags}</b></p>`}
    <p>${entry.text} <span class="small">— ${author}</span></p>
  </div>`;
  if (headingDate === null) return row;
  const heading = html`<h2>${formatDatePattern(headingDate, 'EEEE, MMMM d, yyyy')}</h2>`;
  return html`<div class="unbroken">${heading}${row}</div>`;
}

/** Reads the range in chunks, oldest first, and yields to the event loop between them. */
async function createLogExportHtml(
  binderStore: BinderStore,
  { header, range, revision }: LogExportContent,
  { stampLines, reportProgress }: RenderContext,
): Promise<Html> {
  const { display } = header;
  const query = { ...createLogRangeQuery(range, display.timeZone), limit: CHUNK_ENTRY_COUNT };
  const blocks: Html[] = [];
  let previousDate: LocalDate | null = null;
  let entries = binderStore.queryRecords('logEntry', query);
  for (let lastEntry = entries.at(-1); lastEntry; lastEntry = entries.at(-1)) {
    for (const entry of entries) {
      const { date, time } = getLocalDateTime(entry.occurredAt, display.timeZone);
      const headingDate = date === previousDate ? null : date;
      blocks.push(createEntryBlock(binderStore, entry, formatTime(time, display), headingDate));
      previousDate = date;
    }
    reportProgress((READING_PROGRESS_FRACTION * blocks.length) / revision.entryCount);
    await binderStore.store.clock.yieldToEventLoop();
    const cursor = { sortTime: lastEntry.occurredAt, id: lastEntry.id };
    entries = binderStore.queryRecords('logEntry', { ...query, cursor });
  }

  const rangeText = joinDetails([formatPrintedRange(range), formatCount(blocks.length, 'note')]);
  return createDocument({ title: TITLE, css: CSS }, [
    createHeader(header, { label: TITLE, stampLines, extraLine: html`<b>${rangeText}</b>` }),
    blocks.length > 0 ? blocks : createParagraph('No notes were written on these days.'),
    createFooter(header, 'End of care log'),
  ]);
}

export function createLogExportPrintout(
  binderStore: BinderStore,
  display: TimeDisplay,
  range: DateRange,
): Printout<LogExportContent> {
  return {
    title: TITLE,
    readContent: () => ({
      header: readPrintoutHeader(binderStore, display),
      range,
      revision: getLogRangeRevision(binderStore, range),
    }),
    renderPdf: async (content, context) =>
      context.renderer.renderPdf(await createLogExportHtml(binderStore, content, context), {
        footer: getPageFooter(content.header),
        timeoutMs: RENDER_TIMEOUT_MS + content.revision.entryCount * TIMEOUT_PER_ENTRY_MS,
      }),
  };
}
