import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Profile: BinderParams;
  }
}

export const profileFeature: Feature = { screens: [] };
