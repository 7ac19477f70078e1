import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    MedicationForm: BinderParams & { medicationId?: string };
    MedicationReview: BinderParams;
  }
}

export const medicationsFeature: Feature = { screens: [] };
