import { getFocusedRouteNameFromRoute, useNavigationState } from '@react-navigation/native';

import type { Routes, TabRoutes } from '../components/routes';

/** The short name of each screen that pushes another. */
const SCREEN_NAMES: Partial<Record<keyof Routes | keyof TabRoutes, string>> = {
  ActivityFeed: 'Activity',
  AppointmentDetail: 'Appointment',
  Appointments: 'Appointments',
  BinderSettings: 'Binder settings',
  DeleteBinder: 'Delete binder',
  Documents: 'Documents',
  DoseDay: 'Doses',
  Home: 'Binders',
  LeaveBinder: 'Leave binder',
  Log: 'Log',
  LogExport: 'Dates',
  MedicationDetail: 'Medication',
  Medications: 'Meds',
  More: 'More',
  Profile: 'Profile',
  Settings: 'Settings',
  SyncStatus: 'iCloud sync',
  Today: 'Today',
};

/** Names the screen below the route with `routeKey`. Null when that screen has no short name. */
export function usePreviousScreenName(routeKey: string): string | null {
  return useNavigationState(({ routes }) => {
    const route = routes[routes.findIndex(({ key }) => key === routeKey) - 1];
    if (!route) return null;
    const routeName =
      route.name === 'BinderTabs' ? getFocusedRouteNameFromRoute(route) : route.name;
    return SCREEN_NAMES[routeName as keyof typeof SCREEN_NAMES] ?? null;
  });
}
