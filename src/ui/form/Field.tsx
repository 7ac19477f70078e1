import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldMessage({ hint, error }: Omit<FieldProps, 'label'>): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text
      variant={error ? 'secondaryStrong' : 'secondary'}
      color={error ? 'danger' : 'textSecondary'}
      role={error ? 'alert' : undefined}
    >
      {error || hint}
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
      <FieldMessage {...message} />
    </View>
  );
}
