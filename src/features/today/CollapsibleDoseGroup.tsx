import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import { observer } from 'mobx-react-lite';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { DoseGroupSection } from '../../components/DoseGroupSection';
import { DoseRow } from '../../components/DoseRow';
import { useComputed } from '../../components/useComputed';
import type { DoseGroup } from '../../domain/doseStatus';
import { formatDoseTime } from '../../domain/doseText';
import { capitalizeFirst } from '../../domain/text';
import { RowGroup } from '../../ui/Card';
import { Icon, IconTile } from '../../ui/Icon';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';
import { describeFinishedGroup } from './finishedGroupText';

interface CollapsibleDoseGroupProps {
  group: DoseGroup;
  /** True when a later group is due. */
  isSuperseded: boolean;
  viewStartedAt: number;
}

/** A finished group is one line that expands, so that the doses that are due stay in view. */
export const CollapsibleDoseGroup = observer(function CollapsibleDoseGroup({
  group,
  isSuperseded,
  viewStartedAt,
}: CollapsibleDoseGroupProps) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { isLargeText } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = useComputed(
    useCallback(
      () => isSuperseded && describeFinishedGroup(binderStore, group, viewStartedAt, display),
      [binderStore, display, group, isSuperseded, viewStartedAt],
    ),
  );
  if (!text) return <DoseGroupSection group={group} listDate={display.today} />;

  const { date, time, medicationIds } = group;
  const { summary, isAllGiven } = text;
  const title = capitalizeFirst(formatDoseTime(group, display.today, display));
  return (
    <RowGroup>
      <Pressable
        label={`${title}, ${summary}`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        {!isLargeText && (
          <IconTile icon={isAllGiven ? Check : Minus} tone={isAllGiven ? 'accent' : 'neutral'} />
        )}
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="controlBorder" isScalable />
      </Pressable>
      {isExpanded &&
        medicationIds.map((id) => (
          <DoseRow key={id} medicationId={id} date={date} time={time} isEarlierDay={false} />
        ))}
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
