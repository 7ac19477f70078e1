import Clock from 'lucide-react-native/icons/clock';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeDisplay } from '../../components/BinderContext';
import { useServices } from '../../components/ServicesContext';
import { capitalizeFirst } from '../../domain/text';
import { getLocalDateTime, type LocalDateTime } from '../../domain/time';
import { formatRelativeInstant } from '../../domain/timeFormat';
import { Card } from '../../ui/Card';
import { DateTimeField } from '../../ui/form/DateTimeFields';
import { PickerField } from '../../ui/form/SelectField';
import { IconTile } from '../../ui/Icon';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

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
  const { isLargeText } = useTheme();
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
    <Card style={styles.summary}>
      {!isLargeText && <IconTile icon={Clock} tone="accent" size={36} />}
      <View style={styles.field}>
        <PickerField label="When" valueLabel={timeText} onPress={() => setIsExpanded(true)} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  field: { flex: 1 },
});
