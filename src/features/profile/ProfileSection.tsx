import { observer } from 'mobx-react-lite';
import type { PropsWithChildren } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { TextButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Section } from '../../ui/Section';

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
