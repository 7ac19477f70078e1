import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import type { DoseKey } from '../../domain/doseStatus';
import type { InventoryAdjustment } from '../../domain/records';
import type { LocalDate } from '../../domain/time';
import { AsNeededDoseSheet } from './AsNeededDoseSheet';
import { DoseCorrectionSheet } from './DoseCorrectionSheet';
import { DoseDayScreen } from './DoseDayScreen';
import { InventorySheet } from './InventorySheet';
import { MedicationDetailScreen } from './MedicationDetailScreen';
import { MedicationHistoryScreen } from './MedicationHistoryScreen';
import { ScheduledDoseSheet } from './ScheduledDoseSheet';

declare module '../../components/routes' {
  interface Routes {
    MedicationDetail: BinderParams & { medicationId: string };
    MedicationHistory: BinderParams & { medicationId: string };
    /** `date` is before the current date. */
    DoseDay: BinderParams & { date: LocalDate };
    /** `doseKeys` are open doses of one time. */
    ScheduledDoseForm: BinderParams & { doseKeys: DoseKey[]; initialGivenAt?: number };
    AsNeededDoseForm: BinderParams & { medicationId: string };
    DoseCorrectionForm: BinderParams & { doseEventId: string };
    InventoryForm: BinderParams & { medicationId: string; kind: InventoryAdjustment['kind'] };
  }
}

export const dosesFeature: Feature = {
  screens: [
    { name: 'MedicationDetail', component: MedicationDetailScreen },
    { name: 'MedicationHistory', component: MedicationHistoryScreen },
    { name: 'DoseDay', component: DoseDayScreen },
    { name: 'ScheduledDoseForm', component: ScheduledDoseSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'AsNeededDoseForm', component: AsNeededDoseSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'DoseCorrectionForm', component: DoseCorrectionSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'InventoryForm', component: InventorySheet, ...EDIT_SHEET_OPTIONS },
  ],
};
