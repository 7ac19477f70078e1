import { omitAttachedPages, readPacketContent, type PacketContent } from '../print/packetContent';
import { listPacketFacts, type PacketFact } from '../print/packetFacts';
import { PACKET_TITLE, renderPacketPdf } from '../print/packetPdf';
import type { Printout } from '../print/printout';
import type { BinderStore } from '../store/BinderStore';
import type { DeviceMonitor } from './DeviceMonitor';
import { recordPrintedPacket } from './printoutStaleness';
import { getTimeDisplay } from './timeDisplay';

export function createPacketPrintout(
  binderStore: BinderStore,
  device: DeviceMonitor,
  { isSummaryOnly } = { isSummaryOnly: false },
): Printout<PacketContent & { facts: PacketFact[] }> {
  return {
    title: PACKET_TITLE,
    readContent: () => ({
      ...readPacketContent(binderStore, getTimeDisplay(binderStore, device), device.nowMs),
      facts: listPacketFacts(binderStore, device.nowMs),
    }),
    renderPdf: (content, context) =>
      renderPacketPdf(isSummaryOnly ? omitAttachedPages(content) : content, context),
    onPrinted: ({ facts }) => recordPrintedPacket(binderStore, facts),
  };
}
