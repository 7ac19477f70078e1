import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { SPACING } from './tokens';

interface DisclosureProps {
  label: string;
  isInitiallyExpanded?: boolean;
  /** Expands the content, so that a field's error is never hidden. */
  hasError?: boolean;
}

export function Disclosure({
  label,
  isInitiallyExpanded = false,
  hasError = false,
  children,
}: PropsWithChildren<DisclosureProps>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) setIsExpanded(true);
  return (
    <>
      <Pressable
        label={label}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <Text variant="bodyStrong" color="accent">
          {label}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accent" isScalable />
      </Pressable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
