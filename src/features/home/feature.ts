import type { Feature } from '../../components/routes';
import { CreateBinderSheet } from './CreateBinderSheet';
import { HomeScreen } from './HomeScreen';

declare module '../../components/routes' {
  interface Routes {
    Home: undefined;
    CreateBinder: undefined;
  }
}

export const homeFeature: Feature = {
  screens: [
    { name: 'Home', component: HomeScreen },
    { name: 'CreateBinder', component: CreateBinderSheet, presentation: 'sheet' },
  ],
};
