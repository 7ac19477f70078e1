import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../ui/CheckControl';
import { Icon } from '../../ui/Icon';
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
      {role === 'checkbox' ? (
        <CheckMark shape="square" isChecked={props.isChecked} />
      ) : (
        <Icon
          icon={props.isChecked ? CircleCheck : Circle}
          color={props.isChecked ? 'accent' : 'controlBorder'}
          size={26}
          strokeWidth={props.isChecked ? 2.5 : 1.75}
        />
      )}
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
