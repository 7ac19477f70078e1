import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../ui/CheckControl';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  role?: 'checkbox' | 'radio';
  /** Shows a plain check after the text of the checked row, as in a long iOS list. */
  hasTrailingCheck?: boolean;
  isChecked: boolean;
  onPress: () => void;
}

/** A row that is a checkbox or a radio button as a whole. */
export function OptionRow({
  title,
  subtitle,
  role = 'checkbox',
  hasTrailingCheck = false,
  isChecked,
  onPress,
}: OptionRowProps): ReactElement {
  return (
    <Pressable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role={role}
      isChecked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {!hasTrailingCheck && (
        <CheckMark shape={role === 'radio' ? 'radio' : 'square'} isChecked={isChecked} />
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {hasTrailingCheck && isChecked && <Icon icon={Check} color="accent" strokeWidth={3} />}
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
