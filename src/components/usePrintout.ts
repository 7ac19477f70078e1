import { useEffect, useMemo, useState } from 'react';

import type { Printout } from '../print/printout';
import type { PrintoutContent } from '../print/printoutHeader';
import {
  PrintoutController,
  type OutputKind,
  type PrintoutState,
} from '../services/PrintoutController';
import { usePlatform } from '../ui/PlatformContext';
import { useBinderStore } from './BinderContext';

const OUTPUT_FAILURE_MESSAGES: Record<OutputKind, string> = {
  print: 'Printing didn’t start. Try again, or share the PDF instead.',
  share: 'Sharing didn’t start. Try again.',
};

export interface PrintoutHandle {
  state: PrintoutState;
  /** The output that is waiting for the PDF, or whose system dialog is open. */
  pendingOutput: OutputKind | null;
  startOutput: (kind: OutputKind) => void;
  retryRender: () => void;
}

/** Keeps a PDF while the calling `observer` component is mounted. `printout` must be memoized. */
export function usePrintout<Content extends PrintoutContent>(
  printout: Printout<Content>,
): PrintoutHandle {
  const platform = usePlatform();
  const binderStore = useBinderStore();
  const [pendingOutput, setPendingOutput] = useState<OutputKind | null>(null);
  const controller = useMemo(
    () => new PrintoutController(platform, binderStore, printout),
    [platform, binderStore, printout],
  );
  useEffect(() => controller.start(), [controller]);

  const startOutput = (kind: OutputKind) => {
    if (pendingOutput !== null) return;
    setPendingOutput(kind);
    controller
      .outputPdf(kind)
      .catch(() => platform.toasts.show({ message: OUTPUT_FAILURE_MESSAGES[kind], isError: true }))
      .finally(() => setPendingOutput(null));
  };
  return {
    state: controller.state,
    pendingOutput,
    startOutput,
    retryRender: () => controller.retryRender(),
  };
}
