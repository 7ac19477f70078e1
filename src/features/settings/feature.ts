import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Settings: undefined;
    Privacy: undefined;
    BinderSettings: BinderParams;
  }
}

export const settingsFeature: Feature = { screens: [] };
