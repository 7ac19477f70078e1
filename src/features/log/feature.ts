import type { BinderParams, Feature } from '../../components/routes';
import { LogEntrySheet } from './LogEntrySheet';

declare module '../../components/routes' {
  interface Routes {
    LogEntryForm: BinderParams & { logEntryId?: string };
  }
}

export const logFeature: Feature = {
  screens: [
    {
      name: 'LogEntryForm',
      component: LogEntrySheet,
      presentation: 'sheet',
      requiresEditAccess: true,
    },
  ],
};
