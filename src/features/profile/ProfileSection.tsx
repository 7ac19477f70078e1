import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBinderStore } from '../../components/BinderContext';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const NOT_RECORDED = 'Not recorded';

interface ProfileSectionProps {
  title: string;
  /** Hidden from a member who cannot edit. */
  action: { label: string; accessibilityLabel: string; onPress: () => void };
}

/** A titled card whose children are rows. */
export const ProfileSection = observer(function ProfileSection({
  title,
  action,
  children,
}: PropsWithChildren<ProfileSectionProps>) {
  const { canEdit } = useBinderStore();
  return (
    <Section title={title} action={canEdit && <TextButton {...action} />}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
});

/** Shows an empty `value` as not recorded. */
export function FactRow({ label, value = '' }: { label?: string; value?: string }): ReactElement {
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
