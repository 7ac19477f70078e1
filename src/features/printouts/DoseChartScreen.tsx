import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { PrintoutScreen } from '../../components/PrintoutScreen';
import { useServices } from '../../components/ServicesContext';
import { usePrintout } from '../../components/usePrintout';
import { createDoseChartPrintout } from '../../services/printoutSheets';
import { Card } from '../../ui/Card';
import { DateField } from '../../ui/form/DateTimeFields';
import { SPACING } from '../../ui/tokens';

export const DoseChartScreen = observer(function DoseChartScreen() {
  const binderStore = useBinderStore();
  const { today } = useTimeDisplay();
  const { device } = useServices();
  const [chosenDate, setChosenDate] = useState(today);
  const firstDate = chosenDate < today ? today : chosenDate;
  const printout = useMemo(
    () => createDoseChartPrintout(binderStore, device, firstDate),
    [binderStore, device, firstDate],
  );
  const handle = usePrintout(printout);

  return (
    <PrintoutScreen handle={handle} title={printout.title} subtitle="For an aide or the fridge">
      <Card style={{ paddingVertical: SPACING.sm }}>
        <DateField
          label="First day"
          value={firstDate}
          minimumDate={today}
          onChange={setChosenDate}
        />
      </Card>
    </PrintoutScreen>
  );
});
