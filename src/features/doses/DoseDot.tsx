import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DoseStatus } from '../../domain/doseStatus';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADII, type Colors } from '../../ui/tokens';

function getStatusStyle(status: DoseStatus | undefined, colors: Colors): ViewStyle {
  switch (status) {
    case 'given':
      return { backgroundColor: colors.accent };
    case 'missed':
      return { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.warning };
    case 'skipped':
      return { height: 5, backgroundColor: colors.textSecondary };
    case 'due':
    case 'upcoming':
      return { backgroundColor: colors.separator };
    default:
      return { width: 5, height: 5, backgroundColor: colors.separator };
  }
}

interface DoseDotProps {
  /** Undefined on a day without a dose. */
  status: DoseStatus | undefined;
  /** The number of as-needed doses. */
  count?: number;
}

/** Each status differs in shape as well as in color. */
export function DoseDot({ status, count = 1 }: DoseDotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.dot, getStatusStyle(status, colors)]}>
      {count > 1 && (
        <Text variant="caption" color="onAccent" maxScale={0.85}>
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 16,
    height: 16,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
