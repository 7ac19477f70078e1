import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { listDeletedItems, RESTORE_DAY_COUNT } from '../../store/deletedItems';
import { RowGroupItem } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { ListScreen } from '../../ui/Screen';
import { DeletedItemRow } from './DeletedItemRow';

export const RecentlyDeletedScreen = observer(function RecentlyDeletedScreen() {
  const binderStore = useBinderStore();
  const items = listDeletedItems(binderStore, useServices().device.nowMs);
  const hasItems = items.length > 0;
  const readOnlyNotice = binderStore.isArchived
    ? { title: 'This binder is archived', message: 'Items can be restored once it’s reopened.' }
    : { title: 'View only', message: 'To get something back, ask someone who can make changes.' };

  return (
    <ListScreen
      title="Recently deleted"
      subtitle={hasItems ? `Kept for ${RESTORE_DAY_COUNT} days, then erased for good` : undefined}
      header={hasItems && !binderStore.canEdit && <Notice tone="blue" {...readOnlyNotice} />}
      list={{
        data: items,
        keyExtractor: ({ record }) => record.id,
        renderItem: ({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <DeletedItemRow item={item} />
          </RowGroupItem>
        ),
      }}
      emptyState={
        <EmptyState
          icon={RotateCcw}
          title="Nothing deleted lately"
          message={`Anything deleted from this binder waits here for ${RESTORE_DAY_COUNT} days, in case you need it back.`}
        />
      }
    />
  );
});
