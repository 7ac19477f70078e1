import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import type { RecordFields } from '../../domain/records';
import { ContactFormSheet } from './ContactFormSheet';
import { ContactsScreen } from './ContactsScreen';

declare module '../../components/routes' {
  interface Routes {
    Contacts: BinderParams;
    ContactForm: BinderParams & {
      /** The contact to edit. Omitted for a new one. */
      contactId?: string;
      /** The ID that a new contact is saved under. */
      newContactId?: string;
      initialFields?: Partial<RecordFields<'contact'>>;
    };
  }
}

export const contactsFeature: Feature = {
  screens: [
    { name: 'Contacts', component: ContactsScreen },
    { name: 'ContactForm', component: ContactFormSheet, ...EDIT_SHEET_OPTIONS },
  ],
};
