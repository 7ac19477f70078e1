import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    DoseChart: BinderParams;
    VisitSheet: BinderParams & { appointmentId: string };
    LogExport: BinderParams;
  }
}

export const printoutsFeature: Feature = { screens: [] };
