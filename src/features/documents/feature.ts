import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Documents: BinderParams;
  }
}

export const documentsFeature: Feature = { screens: [] };
