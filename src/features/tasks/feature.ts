import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Tasks: BinderParams;
  }
}

export const tasksFeature: Feature = { screens: [] };
