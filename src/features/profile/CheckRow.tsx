import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../ui/CheckControl';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  role?: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function CheckRow({
  title,
  subtitle,
  role = 'checkbox',
  ...props
}: CheckRowProps): ReactElement {
  return (
    <Pressable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role={role}
      style={styles.row}
      {...props}
    >
      <CheckMark shape={role === 'radio' ? 'radio' : 'square'} isChecked={props.isChecked} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
