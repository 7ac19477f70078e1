import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from './Text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

export function LoadingState({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl }}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}
