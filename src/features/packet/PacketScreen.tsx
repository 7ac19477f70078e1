import { observer } from 'mobx-react-lite';
import { useCallback, useMemo, useState } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { PrintoutScreen } from '../../components/PrintoutScreen';
import { useServices } from '../../components/ServicesContext';
import { StalePrintoutNotice } from '../../components/StalePrintoutNotice';
import { formatLastSync } from '../../components/syncText';
import { useComputed } from '../../components/useComputed';
import { usePrintout } from '../../components/usePrintout';
import { countAttachedPages } from '../../print/packetAttachments';
import { createPacketPrintout } from '../../services/printoutPacket';
import { SYNC_PROGRESS_KEY } from '../../store/syncProgress';
import { Notice } from '../../ui/Notice';
import { listOptions } from '../../ui/options';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useTheme } from '../../ui/theme';
import { PacketTextView } from './PacketTextView';

const VIEW_OPTIONS = listOptions({ pages: 'Pages', text: 'Large text' });

export const PacketScreen = observer(function PacketScreen() {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const { isLargeText } = useTheme();
  const [view, setView] = useState<'pages' | 'text'>(isLargeText ? 'text' : 'pages');
  const [isSummaryOnly, setIsSummaryOnly] = useState(false);
  const printout = useMemo(
    () => createPacketPrintout(binderStore, device, { isSummaryOnly }),
    [binderStore, device, isSummaryOnly],
  );
  const content = useComputed(useCallback(() => printout.readContent(), [printout]));
  const handle = usePrintout(printout);

  const { warnings } = content.header;
  const { lastSyncedAt } = binderStore.localValues.get(SYNC_PROGRESS_KEY);
  const syncText = formatLastSync(lastSyncedAt, display);
  const hasFailed = handle.state.kind === 'failed';
  const canOmitPages = !isSummaryOnly && countAttachedPages(content.attachments) > 0;
  const summaryFallback = {
    message: 'You can print or share the summary alone, without its documents.',
    action: { label: 'Use the summary alone', onPress: () => setIsSummaryOnly(true) },
  };
  const isTextShown = view === 'text' || hasFailed;
  const staleNotice = <StalePrintoutNotice onPrint={() => handle.startOutput('print')} />;

  return (
    <PrintoutScreen
      isEmergency
      handle={handle}
      title={printout.title}
      subtitle={syncText}
      fallback={canOmitPages ? summaryFallback : undefined}
      textView={
        isTextShown && (
          <>
            <PacketTextView content={content} syncText={syncText} />
            {staleNotice}
          </>
        )
      }
    >
      {!hasFailed && (
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      )}
      {isSummaryOnly && (
        <Notice
          title="This PDF is the summary alone"
          actions={[{ label: 'Include the documents', onPress: () => setIsSummaryOnly(false) }]}
        />
      )}
      {warnings.length > 0 && (
        <Notice title="This packet is incomplete" message={warnings.join(' ')} />
      )}
      {!isTextShown && staleNotice}
    </PrintoutScreen>
  );
});
