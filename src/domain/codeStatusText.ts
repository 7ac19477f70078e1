import { CODE_STATUS_LABELS } from './labels';
import type { CodeStatus } from './records/profile';
import { joinDetails } from './text';

export function listCodeStatusDetails({ note, orderLocation }: CodeStatus): string[] {
  return [note, orderLocation && `Signed order: ${orderLocation}`].filter(Boolean);
}

/** The label and the details, on one line. */
export function formatCodeStatus(codeStatus: CodeStatus): string {
  return joinDetails([CODE_STATUS_LABELS[codeStatus.kind], ...listCodeStatusDetails(codeStatus)]);
}
