import type { Appointment } from '../domain/records';
import type { LocalDate } from '../domain/time';
import { readDoseChartContent, type DoseChartContent } from '../print/doseChartContent';
import { createDoseChartHtml, DOSE_CHART_TITLE } from '../print/doseChartHtml';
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
    renderPdf: (content, { renderer, stampLines }) =>
      renderer.renderWithPageCount((pageCount) =>
        createDoseChartHtml(content, stampLines, pageCount),
      ),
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
    renderPdf: (content, { renderer, stampLines }) =>
      renderer.renderWithPageCount((pageCount) =>
        createVisitSheetHtml(content, stampLines, pageCount),
      ),
  };
}
