import type { BinderParams, Feature } from '../../components/routes';
import { AwayPeriodSheet } from './AwayPeriodSheet';
import { ReturnHomeSheet } from './ReturnHomeSheet';

declare module '../../components/routes' {
  interface Routes {
    /** Without `awayPeriodId`, edits the open stay or starts one. */
    AwayPeriodForm: BinderParams & { awayPeriodId?: string };
    ReturnHomeForm: BinderParams;
  }
}

const EDIT_SHEET = { presentation: 'sheet', requiresEditAccess: true } as const;

export const awayFeature: Feature = {
  screens: [
    { name: 'AwayPeriodForm', component: AwayPeriodSheet, ...EDIT_SHEET },
    { name: 'ReturnHomeForm', component: ReturnHomeSheet, ...EDIT_SHEET },
  ],
};
