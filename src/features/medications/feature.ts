import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import { MedicationFormSheet } from './MedicationFormSheet';
import { MedicationReviewScreen } from './MedicationReviewScreen';

declare module '../../components/routes' {
  interface Routes {
    /** `intent` opens the form with a pause added, or with the pause or stop in force ended. */
    MedicationForm: BinderParams & { medicationId?: string; intent?: 'pause' | 'restart' };
    MedicationReview: BinderParams;
  }
}

export const medicationsFeature: Feature = {
  screens: [
    { name: 'MedicationForm', component: MedicationFormSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'MedicationReview', component: MedicationReviewScreen, requiresEditAccess: true },
  ],
};
