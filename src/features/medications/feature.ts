import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    MedicationForm: BinderParams & { medicationId?: string; intent?: 'pause' | 'restart' };
    MedicationReview: BinderParams;
  }
}

export const medicationsFeature: Feature = { screens: [] };
