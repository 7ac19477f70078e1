import type { BinderParams, Feature } from '../../components/routes';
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

const FORM = { presentation: 'sheet', requiresEditAccess: true } as const;

export const profileFeature: Feature = {
  screens: [
    { name: 'Profile', component: ProfileScreen },
    { name: 'ProfileCareNotes', component: CareNotesSheet, ...FORM },
    { name: 'ProfileCodeStatus', component: CodeStatusSheet, ...FORM },
    { name: 'ProfileIdentity', component: IdentitySheet, ...FORM },
    { name: 'ProfileItem', component: ProfileItemSheet, ...FORM },
    { name: 'EmergencyContacts', component: EmergencyContactsSheet, ...FORM },
  ],
};
