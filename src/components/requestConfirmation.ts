import type { Dialogs } from '../platform/feedback';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Shows an alert with one action, and resolves with true when the user chooses it. */
export async function requestConfirmation(
  dialogs: Dialogs,
  { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }: ConfirmationRequest,
): Promise<boolean> {
  const actions = [{ value: 'confirm', label: confirmLabel, isDestructive }];
  return (await dialogs.showAlert({ title, message, actions, cancelLabel })) !== null;
}
