import Check from 'lucide-react-native/icons/check';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { useTheme } from './theme';

/** A dose's check is round; a task's or a question's is square. `radio` marks one choice of several. */
const SHAPES = {
  radio: { width: 26, height: 26, borderRadius: 13 },
  round: { width: 42, height: 42, borderRadius: 21 },
  square: { width: 30, height: 30, borderRadius: 9 },
};

interface CheckMarkProps {
  shape: keyof typeof SHAPES;
  isChecked: boolean;
}

export function CheckMark({ shape, isChecked }: CheckMarkProps): ReactElement {
  const { colors, isReduceMotionEnabled } = useTheme();
  const [progress] = useState(() => new Animated.Value(Number(isChecked)));

  useEffect(() => {
    const toValue = Number(isChecked);
    if (isReduceMotionEnabled) progress.setValue(toValue);
    else
      Animated.spring(progress, {
        toValue,
        speed: 24,
        bounciness: 9,
        useNativeDriver: true,
      }).start();
  }, [isChecked, isReduceMotionEnabled, progress]);

  return (
    <View style={SHAPES[shape]}>
      {!isChecked && (
        <View
          style={[
            styles.layer,
            SHAPES[shape],
            { borderWidth: 2, borderColor: colors.controlBorder },
          ]}
        />
      )}
      <Animated.View
        style={[
          styles.layer,
          SHAPES[shape],
          { backgroundColor: colors.accent, opacity: progress, transform: [{ scale: progress }] },
        ]}
      >
        <Icon icon={Check} color="onAccent" size={SHAPES[shape].width * 0.58} strokeWidth={3} />
      </Animated.View>
    </View>
  );
}

export function CheckControl({
  label,
  onPress,
  ...mark
}: CheckMarkProps & { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable
      label={label}
      role="checkbox"
      isChecked={mark.isChecked}
      onPress={onPress}
      style={styles.control}
    >
      <CheckMark {...mark} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center' },
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
