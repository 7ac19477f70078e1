import type { BinderParams, Feature } from '../../components/routes';
import type { DateRange } from '../../domain/dateRange';
import { DoseChartScreen } from './DoseChartScreen';
import { LogExportPreviewScreen } from './LogExportPreviewScreen';
import { LogExportScreen } from './LogExportScreen';
import { VisitSheetScreen } from './VisitSheetScreen';

declare module '../../components/routes' {
  interface Routes {
    DoseChart: BinderParams;
    VisitSheet: BinderParams & { appointmentId: string };
    LogExport: BinderParams;
    LogExportPreview: BinderParams & { range: DateRange };
  }
}

export const printoutsFeature: Feature = {
  screens: [
    { name: 'DoseChart', component: DoseChartScreen },
    { name: 'VisitSheet', component: VisitSheetScreen },
    { name: 'LogExport', component: LogExportScreen },
    { name: 'LogExportPreview', component: LogExportPreviewScreen },
  ],
};
