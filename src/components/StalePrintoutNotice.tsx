import Printer from 'lucide-react-native/icons/printer';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { getLocalDate } from '../domain/time';
import { formatRelativeDate } from '../domain/timeFormat';
import { dismissStalePrintout, findStalePrintout } from '../services/printoutStaleness';
import { Notice } from '../ui/Notice';
import { useBinderStore, useTimeDisplay } from './BinderContext';
import { useAppNavigation } from './routes';
import { useServices } from './ServicesContext';
import { useComputed } from './useComputed';

interface StalePrintoutNoticeProps {
  /** Defaults to opening the packet. */
  onPrint?: () => void;
}

export const StalePrintoutNotice = observer(function StalePrintoutNotice({
  onPrint,
}: StalePrintoutNoticeProps) {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const stalePrintout = useComputed(
    useCallback(() => findStalePrintout(binderStore, device.nowMs), [binderStore, device]),
  );
  if (!stalePrintout) return null;

  const { printedAt, changes } = stalePrintout;
  const printedDate = formatRelativeDate(getLocalDate(printedAt, display.timeZone), display);
  const openPacket = () => navigation.navigate('Packet', { binderId: binderStore.binderId });
  return (
    <Notice
      icon={Printer}
      title="Your printed packet is out of date"
      message={`Since you printed it ${printedDate}: ${changes.join('; ')}.`}
      actions={[{ label: 'Print again', onPress: onPrint ?? openPacket }]}
      onDismiss={() => dismissStalePrintout(binderStore, device.nowMs)}
    />
  );
});
