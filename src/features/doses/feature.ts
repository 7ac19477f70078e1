import type { BinderParams, Feature } from '../../components/routes';
import type { DoseKey } from '../../domain/doseStatus';
import type { InventoryAdjustment } from '../../domain/records';

declare module '../../components/routes' {
  interface Routes {
    MedicationDetail: BinderParams & { medicationId: string };
    /** `doseKeys` are open doses of one time. */
    ScheduledDoseForm: BinderParams & { doseKeys: DoseKey[]; initialGivenAt?: number };
    AsNeededDoseForm: BinderParams & { medicationId: string };
    DoseCorrectionForm: BinderParams & { doseEventId: string };
    InventoryForm: BinderParams & { medicationId: string; kind: InventoryAdjustment['kind'] };
  }
}

export const dosesFeature: Feature = { screens: [] };
