import type { Feature } from '../../components/routes';
import { ReminderEffects } from './ReminderEffects';
import { ReminderSettingsScreen } from './ReminderSettingsScreen';

declare module '../../components/routes' {
  interface Routes {
    ReminderSettings: undefined;
  }
}

export const remindersFeature: Feature = {
  screens: [{ name: 'ReminderSettings', component: ReminderSettingsScreen }],
  Effects: ReminderEffects,
};
