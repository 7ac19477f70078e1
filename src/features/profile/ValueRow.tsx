import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const NOT_RECORDED = 'Not recorded';

/** Shows an empty `value` as not recorded. */
export function ValueRow({ label, value = '' }: { label?: string; value?: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      {Boolean(label) && (
        <Text variant="secondary" color="textSecondary">
          {label}
        </Text>
      )}
      <Text variant={value ? 'bodyStrong' : 'body'} color={value ? 'text' : 'textSecondary'}>
        {value || NOT_RECORDED}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
