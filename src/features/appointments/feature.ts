import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Appointments: BinderParams;
    AppointmentDetail: BinderParams & { appointmentId: string };
  }
}

export const appointmentsFeature: Feature = { screens: [] };
