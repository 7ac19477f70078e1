import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Contacts: BinderParams;
  }
}

export const contactsFeature: Feature = { screens: [] };
