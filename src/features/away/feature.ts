import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    AwayPeriodForm: BinderParams;
  }
}

export const awayFeature: Feature = { screens: [] };
