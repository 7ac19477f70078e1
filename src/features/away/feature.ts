import { EDIT_SHEET_OPTIONS, type BinderParams, type Feature } from '../../components/routes';
import { AwayPeriodSheet } from './AwayPeriodSheet';
import { ReturnHomeSheet } from './ReturnHomeSheet';

declare module '../../components/routes' {
  interface Routes {
    /** Without `awayPeriodId`, edits the open stay or starts one. */
    AwayPeriodForm: BinderParams & { awayPeriodId?: string };
    ReturnHomeForm: BinderParams;
  }
}

export const awayFeature: Feature = {
  screens: [
    { name: 'AwayPeriodForm', component: AwayPeriodSheet, ...EDIT_SHEET_OPTIONS },
    { name: 'ReturnHomeForm', component: ReturnHomeSheet, ...EDIT_SHEET_OPTIONS },
  ],
};
