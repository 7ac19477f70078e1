import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Option } from './options';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        !isLargeText && styles.inlineTrack,
        { backgroundColor: colors.separator },
      ]}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={option.label}
            label={option.label}
            role="radio"
            isChecked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.inlineSegment,
              isChecked && { backgroundColor: colors.raisedSurface },
            ]}
          >
            <Text
              variant={isChecked ? 'bodyStrong' : 'body'}
              color={isChecked ? 'text' : 'textSecondary'}
              maxScale={2}
              isCentered
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: RADII.tile },
  inlineTrack: { flexDirection: 'row' },
  segment: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  inlineSegment: { flex: 1 },
});
