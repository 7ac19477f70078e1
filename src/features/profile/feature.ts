import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import type { ProfileItemType } from '../../store/profile';
import { CareNotesSheet } from './CareNotesSheet';
import { CodeStatusSheet } from './CodeStatusSheet';
import { EmergencyContactsSheet } from './EmergencyContactsSheet';
import { IdentitySheet } from './IdentitySheet';
import { ProfileItemSheet } from './ProfileItemSheet';
import { ProfileScreen } from './ProfileScreen';

declare module '../../components/routes' {
  interface Routes {
    Profile: BinderParams;
    ProfileCareNotes: BinderParams;
    ProfileCodeStatus: BinderParams;
    ProfileIdentity: BinderParams;
    /** `itemId` is omitted for a new item. */
    ProfileItem: BinderParams & { itemType: ProfileItemType; itemId?: string };
    EmergencyContacts: BinderParams;
  }
}

export const profileFeature: Feature = {
  screens: [
    { name: 'Profile', component: ProfileScreen },
    { name: 'ProfileCareNotes', component: CareNotesSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'ProfileCodeStatus', component: CodeStatusSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'ProfileIdentity', component: IdentitySheet, ...EDIT_SHEET_OPTIONS },
    { name: 'ProfileItem', component: ProfileItemSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'EmergencyContacts', component: EmergencyContactsSheet, ...EDIT_SHEET_OPTIONS },
  ],
};
