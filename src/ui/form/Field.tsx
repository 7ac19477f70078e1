import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Announcement } from '../Announcement';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Shows `error` instead of `hint`, and announces it after the field's `label`. */
export function FieldMessage({ label, hint, error }: Partial<FieldProps>): ReactElement | null {
  if (error) {
    return (
      <>
        <Announcement message={label ? `${label}: ${error}` : error} />
        <Text variant="secondaryStrong" color="danger" role="alert">
          {error}
        </Text>
      </>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="secondary" color="textSecondary">
      {hint}
    </Text>
  );
}

/** A label above a control, with the hint or error below it. */
export function Field({
  label,
  children,
  ...message
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={{ gap: 6 }}>
      <Text variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldMessage label={label} {...message} />
    </View>
  );
}
