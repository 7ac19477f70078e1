import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import type { RouteProps } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { usePagedRecords } from '../../components/usePagedRecords';
import { listMedicationHistory } from '../../store/doseHistory';
import { RowGroupItem } from '../../ui/Card';
import { ListScreen } from '../../ui/Screen';
import { HistoryRow } from './HistoryRow';
import { MissingMedication } from './MissingMedication';

export const MedicationHistoryScreen = observer(function MedicationHistoryScreen({
  route,
}: RouteProps<'MedicationHistory'>) {
  const binderStore = useBinderStore();
  const { device } = useServices();
  const medication = binderStore.findRecord('medication', route.params.medicationId);
  const { items, loadMore } = usePagedRecords(
    useCallback(
      (limit) =>
        medication ? listMedicationHistory(binderStore, medication, device.nowMs, limit) : [],
      [binderStore, medication, device],
    ),
  );
  if (!medication) return <MissingMedication />;

  return (
    <ListScreen
      title="History"
      subtitle={medication.name}
      header={<TimeZoneNote />}
      list={{
        data: items,
        keyExtractor: ({ id }) => id,
        getItemType: ({ kind }) => kind,
        onEndReached: loadMore,
        renderItem: ({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <HistoryRow entry={item} />
          </RowGroupItem>
        ),
      }}
    />
  );
});
