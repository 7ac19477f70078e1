import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { PrintoutScreen } from '../../components/PrintoutScreen';
import { useAppNavigation, type RouteProps } from '../../components/routes';
import { usePrintout } from '../../components/usePrintout';
import { createLogExportPrintout } from '../../print/logExport';
import { formatPrintedRange } from '../../print/printoutHeader';

export const LogExportPreviewScreen = observer(function LogExportPreviewScreen({
  route,
}: RouteProps<'LogExportPreview'>) {
  const { range } = route.params;
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const printout = useMemo(
    () => createLogExportPrintout(binderStore, display, range),
    [binderStore, display, range],
  );
  const handle = usePrintout(printout);

  return (
    <PrintoutScreen
      handle={handle}
      title={printout.title}
      subtitle={formatPrintedRange(range)}
      fallback={{
        message: 'Fewer days make a smaller PDF.',
        action: { label: 'Change the dates', onPress: () => navigation.goBack() },
      }}
    />
  );
});
