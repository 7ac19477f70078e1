import type { Appointment } from '../domain/records';
import type { LocalDate } from '../domain/time';
import { readDoseChartContent, type DoseChartContent } from '../print/doseChartContent';
import { createDoseChartHtml, DOSE_CHART_TITLE } from '../print/doseChartHtml';
import { renderFittedPdf } from '../print/pageFit';
import type { Printout } from '../print/printout';
import { readVisitSheetContent, type VisitSheetContent } from '../print/visitSheetContent';
import { createVisitSheetHtml, VISIT_SHEET_TITLE } from '../print/visitSheetHtml';
import type { BinderStore } from '../store/BinderStore';
import type { DeviceMonitor } from './DeviceMonitor';
import { getTimeDisplay } from './timeDisplay';

export function createDoseChartPrintout(
  binderStore: BinderStore,
  device: DeviceMonitor,
  firstDate: LocalDate,
): Printout<DoseChartContent> {
  return {
    title: DOSE_CHART_TITLE,
    readContent: () =>
      readDoseChartContent(
        binderStore,
        getTimeDisplay(binderStore, device),
        device.nowMs,
        firstDate,
      ),
    async renderPdf(content, { renderer, stampLines }) {
      const { pdf } = await renderFittedPdf(renderer, content.header, (fit) =>
        createDoseChartHtml(content, stampLines, fit),
      );
      return pdf;
    },
  };
}

/** Follows later edits of `appointment`. */
export function createVisitSheetPrintout(
  binderStore: BinderStore,
  device: DeviceMonitor,
  appointment: Appointment,
): Printout<VisitSheetContent> {
  return {
    title: VISIT_SHEET_TITLE,
    readContent: () =>
      readVisitSheetContent(
        binderStore,
        getTimeDisplay(binderStore, device),
        device.nowMs,
        binderStore.findRecord('appointment', appointment.id) ?? appointment,
      ),
    async renderPdf(content, { renderer, stampLines }) {
      const { pdf } = await renderFittedPdf(renderer, content.header, (fit) =>
        createVisitSheetHtml(content, stampLines, fit),
      );
      return pdf;
    },
  };
}
