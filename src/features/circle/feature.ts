import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Circle: BinderParams;
    JoinBinder: undefined;
    DeleteBinder: BinderParams;
    LeaveBinder: BinderParams;
  }
}

export const circleFeature: Feature = { screens: [] };
