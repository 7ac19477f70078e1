import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PAIN_SCORES } from '../../domain/logEntry';
import { Card } from '../../ui/Card';
import { FieldMessage } from '../../ui/form/Field';
import { Pressable } from '../../ui/Pressable';
import { HorizontalStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

interface PainScoreFieldProps {
  value: number | null;
  error?: string;
  onChange: (value: number) => void;
}

export function PainScoreField({ value, error, onChange }: PainScoreFieldProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  return (
    <Card>
      <HorizontalStack overflow="wrap" style={styles.header}>
        <Text variant="bodyStrong">How bad is the pain?</Text>
        <Text variant="secondary" color="textSecondary">
          0&nbsp;none, 10&nbsp;worst
        </Text>
      </HorizontalStack>
      <HorizontalStack
        overflow="wrap"
        role="radiogroup"
        aria-label="Pain score"
        style={styles.grid}
      >
        {PAIN_SCORES.map((score) => (
          <Pressable
            key={score}
            label={`Pain ${score} of 10`}
            role="radio"
            isChecked={score === value}
            onPress={() => onChange(score)}
            style={[
              styles.score,
              isLargeText && styles.largeScore,
              { backgroundColor: score === value ? colors.warning : colors.background },
            ]}
          >
            <Text variant="button" color={score === value ? 'surface' : 'text'}>
              {score}
            </Text>
          </Pressable>
        ))}
      </HorizontalStack>
      <FieldMessage label="Pain score" error={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  grid: { gap: 6 },
  score: { width: '15%', alignItems: 'center', borderRadius: RADII.tile },
  largeScore: { width: '31%', paddingVertical: SPACING.xs },
});
