import type { ReactElement } from 'react';

import { ChoiceField } from '../../ui/form/ChoiceField';

const SKIP_REASONS = [
  'Declined',
  'Asleep',
  'Felt unwell',
  'Doctor’s order',
  'Not needed',
  'None left',
];

interface SkipReasonFieldProps {
  note: string;
  onChange: (note: string) => void;
}

/** Puts the chosen reason at the start of the note and keeps the text that the user typed. */
export function SkipReasonField({ note, onChange }: SkipReasonFieldProps): ReactElement {
  const currentReason = SKIP_REASONS.find((reason) => note.startsWith(reason)) ?? '';
  const separator = currentReason === '' && note !== '' ? '. ' : '';
  return (
    <ChoiceField
      label="Reason"
      options={SKIP_REASONS.map((reason) => ({ value: reason, label: reason }))}
      value={currentReason}
      onChange={(reason) => onChange(reason + separator + note.slice(currentReason.length))}
    />
  );
}
