import type { PropsWithChildren, ReactElement } from 'react';

import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface ScheduleChangeCardProps {
  title: string;
  onRemove?: () => void;
}

/** The card of one dose change or pause. */
export function ScheduleChangeCard({
  title,
  onRemove,
  children,
}: PropsWithChildren<ScheduleChangeCardProps>): ReactElement {
  return (
    <Card>
      <HorizontalStack overflow="wrap" style={{ justifyContent: 'space-between' }}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {onRemove && (
          <TextButton
            label="Remove"
            accessibilityLabel={`Remove: ${title}`}
            color="danger"
            onPress={onRemove}
          />
        )}
      </HorizontalStack>
      {children}
    </Card>
  );
}
