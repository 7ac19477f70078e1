import { joinDetails } from '../domain/text';
import type { PageLayout } from '../platform/output';
import { createFlaggedNoteRows } from './flaggedNotes';
import { html, type Html } from './html';
import { createMedicationSection } from './medicationSection';
import { countAttachedPages, listAttachmentReferences } from './packetAttachments';
import type { PacketContact, PacketContent } from './packetContent';
import { getSafeContentHeightPx } from './pageLayout';
import {
  createCells,
  createColumns,
  createContinuationBand,
  createFooter,
  createHeader,
  createLines,
  createRow,
  createSection,
  createTextBlocks,
  formatCountedTitle,
  NONE_RECORDED,
} from './pageParts';
import type { Density } from './styles';

const FOOTER_HEIGHT_PX = 44;

export interface SummaryOptions {
  stampLines: string[];
  photo: Html | null;
  summaryPageCount: number;
}

export function createSummaryCss({ gapPt }: Density, layout: PageLayout): string {
  return `
    .single-page { min-height: ${getSafeContentHeightPx(layout) - FOOTER_HEIGHT_PX}px; }
    .critical { margin-top: ${gapPt * 2}pt; }
    .critical .box { padding: ${gapPt + 1}pt 8pt; border: 1.5pt solid var(--accent); }
    .critical .gutter { width: 8pt; }
  `;
}

function createCriticalBoxes({ codeStatus, healthCareAgent, allergies }: PacketContent): Html {
  const agentText = [healthCareAgent?.name, healthCareAgent?.phone].filter(Boolean).join(', ');
  const allergyLines = allergies.items.map(
    ({ substance, reaction }) => html`<b class="large">${substance}</b> ${reaction}`,
  );
  return html`<table class="critical">
    <tr>
      <td class="box">
        <p class="label">Code status</p>
        ${createLines([
          html`<b class="large">${codeStatus.label}</b>`,
          ...codeStatus.details,
          ...codeStatus.conflicts.map((conflict) => html`<b>${conflict}</b>`),
          agentText && html`Health care agent: <b>${agentText}</b>`,
        ])}
      </td>
      <td class="gutter"></td>
      <td class="box">
        <p class="label">Allergies</p>
        ${createLines(
          allergyLines.length > 0
            ? allergyLines
            : [html`<b class="large">${allergies.emptyText}</b>`],
        )}
      </td>
    </tr>
  </table>`;
}

function createContactRow({ name, relationship, phone }: PacketContact): Html {
  const nameCell = html`<b>${name}</b>${relationship && `, ${relationship}`}`;
  return createRow(createCells([62, 38], [nameCell, phone || 'No number']));
}

function createInsuranceRows({ insurance, preferredHospital }: PacketContent): Html[] {
  if (insurance.length === 0 && preferredHospital === '') return [];
  const rows = insurance.map(({ carrier, numbers }) =>
    createLines([html`<b>${carrier}</b>`, numbers]),
  );
  return [
    ...(rows.length > 0 ? rows : [`Insurance: ${NONE_RECORDED}`]),
    ...(preferredHospital ? [html`Preferred hospital: <b>${preferredHospital}</b>`] : []),
  ].map(createRow);
}

export function createSummary(content: PacketContent, options: SummaryOptions): Html {
  const { header, alerts, flaggedNotes, attachments } = content;
  const { stampLines, photo, summaryPageCount } = options;
  const pageCount = summaryPageCount + countAttachedPages(attachments);
  const sections = [
    createHeader(header, {
      label: 'Emergency information',
      stampLines: [...stampLines, content.reviewedText ?? ''],
      personDetails: content.personDetails,
      extraLine: content.address,
      photo,
    }),
    createContinuationBand('summary', summaryPageCount, pageCount),
    createCriticalBoxes(content),
    alerts.map(({ label, text }) => html`<p class="band"><b>${label}:</b> ${text}</p>`),
    createMedicationSection(content.medications),
    createColumns(
      createSection('Conditions', createTextBlocks([joinDetails(content.conditions)])),
      createSection('On a usual day', createTextBlocks(content.usualState)),
    ),
    createSection(
      formatCountedTitle('Flagged in the last 7 days', flaggedNotes.length),
      createFlaggedNoteRows(flaggedNotes),
    ),
    createColumns(
      createSection('Emergency contacts', content.emergencyContacts.map(createContactRow)),
      createSection('Insurance and hospital', createInsuranceRows(content)),
    ),
  ];
  const references = joinDetails(listAttachmentReferences(attachments, summaryPageCount));
  const lastSection = createSection('Attached', createTextBlocks([references]));
  const footer = createFooter(header, `Page ${summaryPageCount} of ${pageCount}`);
  // A single page has its footer at the bottom. A further page never holds the footer alone.
  return summaryPageCount === 1
    ? html`<div class="single-page">${sections}${lastSection}</div>
        ${footer}`
    : html`${sections}
        <div class="unbroken">${lastSection}${footer}</div>`;
}
