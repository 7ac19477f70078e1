import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { AppointmentSheet } from './AppointmentSheet';
import { AppointmentsScreen } from './AppointmentsScreen';
import { VisitNotesSheet } from './VisitNotesSheet';

declare module '../../components/routes' {
  interface Routes {
    Appointments: BinderParams;
    AppointmentDetail: BinderParams & { appointmentId: string };
    AppointmentForm: BinderParams & { appointmentId?: string };
    VisitNotesForm: BinderParams & { appointmentId: string };
  }
}

export const appointmentsFeature: Feature = {
  screens: [
    { name: 'Appointments', component: AppointmentsScreen },
    { name: 'AppointmentDetail', component: AppointmentDetailScreen },
    { name: 'AppointmentForm', component: AppointmentSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'VisitNotesForm', component: VisitNotesSheet, ...EDIT_SHEET_OPTIONS },
  ],
};
