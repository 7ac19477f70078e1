import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { capitalizeFirst } from '../../domain/text';
import { getLocalDateTime, type LocalDateTime } from '../../domain/time';
import { formatRelativeInstant } from '../../domain/timeFormat';
import { TextButton } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { DateTimeField } from '../../ui/form/DateTimeFields';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';

interface OccurredAtFieldProps {
  /** Undefined for a new entry, whose time is the moment of saving. */
  savedOccurredAt: number | undefined;
  /** Null until the user changes the time. */
  value: LocalDateTime | null;
  error?: string;
  onChange: (value: LocalDateTime) => void;
}

export const OccurredAtField = observer(function OccurredAtField({
  savedOccurredAt,
  value,
  ...fieldProps
}: OccurredAtFieldProps) {
  const { device } = useServices();
  const display = useTimeDisplay();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded) {
    return (
      <Card>
        <DateTimeField
          {...fieldProps}
          label="When"
          value={value ?? getLocalDateTime(savedOccurredAt ?? device.nowMs, display.timeZone)}
          maximumDate={display.today}
        />
      </Card>
    );
  }
  const timeText =
    savedOccurredAt === undefined
      ? 'Now'
      : capitalizeFirst(formatRelativeInstant(savedOccurredAt, display));
  return (
    <RowGroup>
      <Row
        title="When"
        leading={<IconTile icon={Clock} tone="accent" size={36} />}
        trailing={
          <TextButton
            label={timeText}
            accessibilityLabel={`When: ${timeText}`}
            onPress={() => setIsExpanded(true)}
          />
        }
      />
    </RowGroup>
  );
});
