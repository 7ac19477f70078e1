import type { Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    ReminderSettings: undefined;
  }
}

export const remindersFeature: Feature = { screens: [] };
