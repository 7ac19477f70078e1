import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import { LogEntrySheet } from './LogEntrySheet';

declare module '../../components/routes' {
  interface Routes {
    LogEntryForm: BinderParams & { logEntryId?: string };
  }
}

export const logFeature: Feature = {
  screens: [{ name: 'LogEntryForm', component: LogEntrySheet, ...EDIT_SHEET_OPTIONS }],
};
