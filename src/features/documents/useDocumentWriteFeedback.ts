import { useBinderStore } from '../../components/BinderContext';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { countPacketPages } from '../../store/documents';
import type { DocumentWriteResult } from '../../store/documentWrites';
import { usePlatform } from '../../ui/PlatformContext';
import { describePacketLimit } from './documentMessages';

/** Extends `useWriteFeedback` with the packet's page limit. `pageCount` is the document's. */
export function useDocumentWriteFeedback(): (
  result: DocumentWriteResult,
  pageCount: number,
) => boolean {
  const binderStore = useBinderStore();
  const { haptics, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  return (result, pageCount) => {
    if (result.kind !== 'packetFull') return reportWrite(result);
    haptics.play('warning');
    const message = describePacketLimit(countPacketPages(binderStore) + pageCount);
    toasts.show({ message, isError: true });
    return false;
  };
}
