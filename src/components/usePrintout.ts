import { useEffect, useMemo } from 'react';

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
  /** The output that is waiting for the PDF, or whose system dialog is opening. */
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
  const controller = useMemo(
    () => new PrintoutController(platform, binderStore, printout),
    [platform, binderStore, printout],
  );
  useEffect(() => controller.start(), [controller]);

  const startOutput = (kind: OutputKind) => {
    controller
      .outputPdf(kind)
      .catch(() => platform.toasts.show({ message: OUTPUT_FAILURE_MESSAGES[kind], isError: true }));
  };
  return {
    state: controller.state,
    pendingOutput: controller.pendingOutput,
    startOutput,
    retryRender: () => controller.retryRender(),
  };
}
