import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Settings: undefined;
    BinderSettings: BinderParams;
  }
}

export const settingsFeature: Feature = { screens: [] };
