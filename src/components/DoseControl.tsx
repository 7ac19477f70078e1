import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayDose } from '../domain/doseStatus';
import { Button } from '../ui/Button';
import { CheckControl } from '../ui/CheckControl';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { useTheme } from '../ui/theme';
import { RADII } from '../ui/tokens';

interface DoseControlProps {
  status: DayDose['status'];
  /** Names the dose for VoiceOver: `Timolol, 8 AM`. */
  doseLabel: string;
  canUndo: boolean;
  onPress: () => void;
}

/** The round check, which becomes a full-width button at the accessibility text sizes. */
export function DoseControl({
  status,
  doseLabel,
  canUndo,
  onPress,
}: DoseControlProps): ReactElement | null {
  const { colors, isLargeText } = useTheme();
  const recordLabel = `Check off ${doseLabel}`;

  if (isLargeText && (status === 'given' || status === 'skipped')) {
    if (!canUndo) return null;
    return (
      <Button
        label="Undo"
        accessibilityLabel={`Undo ${doseLabel}`}
        variant="secondary"
        onPress={onPress}
      />
    );
  }
  if (isLargeText)
    return <Button label="Check off" accessibilityLabel={recordLabel} onPress={onPress} />;
  if (status === 'skipped') {
    return (
      <Pressable label={`Edit skipped ${doseLabel}`} onPress={onPress} style={styles.control}>
        <View style={[styles.skippedMark, { backgroundColor: colors.separator }]}>
          <Icon icon={Minus} color="textSecondary" strokeWidth={3} />
        </View>
      </Pressable>
    );
  }
  return (
    <CheckControl
      label={recordLabel}
      shape="round"
      isChecked={status === 'given'}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center' },
  skippedMark: {
    width: 42,
    height: 42,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
