import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    LogEntryForm: BinderParams & { logEntryId?: string };
  }
}

export const logFeature: Feature = { screens: [] };
