import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import { AboutScreen } from './AboutScreen';
import { BinderNamesSheet } from './BinderNamesSheet';
import { BinderSettingsScreen } from './BinderSettingsScreen';
import { PrivacySheet } from './PrivacySheet';
import { SettingsScreen } from './SettingsScreen';
import { TimeZoneSheet } from './TimeZoneSheet';

declare module '../../components/routes' {
  interface Routes {
    Settings: undefined;
    About: undefined;
    Privacy: undefined;
    BinderSettings: BinderParams;
    BinderNames: BinderParams;
    BinderTimeZone: BinderParams;
  }
}

export const settingsFeature: Feature = {
  screens: [
    { name: 'Settings', component: SettingsScreen },
    { name: 'About', component: AboutScreen },
    { name: 'Privacy', component: PrivacySheet, presentation: 'sheet' },
    { name: 'BinderSettings', component: BinderSettingsScreen },
    { name: 'BinderNames', component: BinderNamesSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'BinderTimeZone', component: TimeZoneSheet, ...EDIT_SHEET_OPTIONS },
  ],
};
