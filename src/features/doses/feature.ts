import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    MedicationDetail: BinderParams & { medicationId: string };
  }
}

export const dosesFeature: Feature = { screens: [] };
