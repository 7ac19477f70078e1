import FileX from 'lucide-react-native/icons/file-x';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { PrintoutScreen } from '../../components/PrintoutScreen';
import type { RouteProps } from '../../components/routes';
import { usePrintout } from '../../components/usePrintout';
import { formatRecordTitle } from '../../domain/recordTitle';
import { createRejectedDocumentPrintout } from '../../print/rejectedDocument';
import { listRejectedChanges, type RejectedChange } from '../../store/rejectedChanges';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';

const RejectedDocument = observer(function RejectedDocument({
  change: { record, assetIds = [] },
}: {
  change: RejectedChange;
}) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const [printout] = useState(() => createRejectedDocumentPrintout(binderStore, display, assetIds));
  const handle = usePrintout(printout);
  return (
    <PrintoutScreen handle={handle} title={formatRecordTitle(record)} subtitle="Couldn’t be saved">
      <Footnote>Someone who can make changes can add this PDF in Documents.</Footnote>
    </PrintoutScreen>
  );
});

export const RejectedDocumentScreen = observer(function RejectedDocumentScreen({
  route,
}: RouteProps<'RejectedDocument'>) {
  const changes = listRejectedChanges(useBinderStore());
  const change = changes.find(({ id }) => id === route.params.changeId);
  if (change) return <RejectedDocument key={change.id} change={change} />;
  return (
    <Screen>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title="This change was dismissed"
        message="Its pages are no longer on this iPhone."
      />
    </Screen>
  );
});
