import { listFactChanges, listPacketFacts, type PacketFact } from '../print/packetFacts';
import type { BinderStore } from '../store/BinderStore';
import type { LocalKey } from '../store/LocalValues';
import { captureWriteResult } from '../store/writeResult';

interface PrintedPacket {
  printedAt: number;
  facts: PacketFact[];
  /** The facts when the notice was last dismissed; null when it has not been. */
  dismissedFacts: PacketFact[] | null;
}

const PRINTED_PACKET_KEY: LocalKey<PrintedPacket | null> = {
  name: 'printedPacket',
  defaultValue: null,
};

export interface StalePrintout {
  printedAt: number;
  /** Every change since `printedAt`, such as `Apixaban changed`. */
  changes: string[];
}

export function recordPrintedPacket(binderStore: BinderStore, facts: PacketFact[]): void {
  const printedAt = binderStore.store.clock.getNow();
  // The packet has printed, so a full disk must not be reported as a failure to print.
  captureWriteResult(() =>
    binderStore.localValues.set(PRINTED_PACKET_KEY, { printedAt, facts, dismissedFacts: null }),
  );
}

/** Null when this device has not printed, nothing changed, or nothing changed since a dismissal. */
export function findStalePrintout(binderStore: BinderStore, nowMs: number): StalePrintout | null {
  const printedPacket = binderStore.localValues.get(PRINTED_PACKET_KEY);
  if (!printedPacket) return null;
  const { printedAt, facts, dismissedFacts } = printedPacket;
  const currentFacts = listPacketFacts(binderStore, nowMs, printedAt);
  if (dismissedFacts && listFactChanges(dismissedFacts, currentFacts).length === 0) return null;
  const changes = listFactChanges(facts, currentFacts);
  return changes.length > 0 ? { printedAt, changes } : null;
}

/** Hides the notice until the next change. */
export function dismissStalePrintout(binderStore: BinderStore, nowMs: number): void {
  const printedPacket = binderStore.localValues.get(PRINTED_PACKET_KEY);
  if (!printedPacket) return;
  const dismissedFacts = listPacketFacts(binderStore, nowMs, printedPacket.printedAt);
  binderStore.localValues.set(PRINTED_PACKET_KEY, { ...printedPacket, dismissedFacts });
}
