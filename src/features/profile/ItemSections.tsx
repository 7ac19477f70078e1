import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { capitalizeFirst } from '../../domain/text';
import { updateProfile, type ProfileItemType } from '../../store/profile';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import type { ColorName } from '../../ui/tokens';
import { ITEM_FORMS } from './profileItemForms';
import { ProfileSection } from './ProfileSection';
import { ValueRow } from './ValueRow';

interface ItemSectionProps {
  title: string;
  itemType: ProfileItemType;
  items: { id: string; title: string; subtitle?: string; titleColor?: ColorName }[];
  emptyRow?: ReactNode;
}

const ItemSection = observer(function ItemSection({
  title,
  itemType,
  items,
  emptyRow = <ValueRow />,
}: ItemSectionProps) {
  const { binderId, canEdit } = useBinderStore();
  const navigation = useAppNavigation();
  const openForm = (itemId?: string) =>
    navigation.navigate('ProfileItem', { binderId, itemType, itemId });
  return (
    <ProfileSection
      title={title}
      action={{
        label: 'Add',
        accessibilityLabel: `Add ${ITEM_FORMS[itemType].noun}`,
        onPress: () => openForm(),
      }}
    >
      {items.length === 0 && emptyRow}
      {items.map(({ id, ...row }) => (
        <Row key={id} {...row} onPress={canEdit ? () => openForm(id) : undefined} />
      ))}
    </ProfileSection>
  );
});

export const AllergySection = observer(function AllergySection() {
  const binderStore = useBinderStore();
  const reportWrite = useWriteFeedback();
  const { hasNoKnownAllergies } = binderStore.profile;
  // A button, because an unchecked box labeled "No known allergies" can be misread as a statement.
  const emptyRow = (
    <Row
      title={hasNoKnownAllergies ? 'No known allergies' : 'Not recorded'}
      titleColor={hasNoKnownAllergies ? 'text' : 'textSecondary'}
      trailing={
        binderStore.canEdit && (
          <Button
            label={hasNoKnownAllergies ? 'Clear' : 'Mark none known'}
            accessibilityLabel={
              hasNoKnownAllergies ? 'Clear no known allergies' : 'Mark no known allergies'
            }
            variant="secondary"
            isCompact
            onPress={() =>
              reportWrite(updateProfile(binderStore, { hasNoKnownAllergies: !hasNoKnownAllergies }))
            }
          />
        )
      }
    />
  );
  return (
    <ItemSection
      title="Allergies"
      itemType="allergy"
      items={binderStore.listRecords('allergy').map(({ id, substance, reaction }) => ({
        id,
        title: substance,
        titleColor: 'danger',
        subtitle: capitalizeFirst(reaction),
      }))}
      emptyRow={emptyRow}
    />
  );
});

export const ConditionSection = observer(function ConditionSection() {
  const conditions = useBinderStore().listRecords('condition');
  return (
    <ItemSection
      title="Conditions"
      itemType="condition"
      items={conditions.map(({ id, name }) => ({ id, title: name }))}
    />
  );
});

export const InsuranceSection = observer(function InsuranceSection() {
  const entries = useBinderStore().listRecords('insurance');
  return (
    <ItemSection
      title="Insurance"
      itemType="insurance"
      items={entries.map(({ id, carrier, memberNumber, groupNumber }) => ({
        id,
        title: carrier,
        subtitle: [
          memberNumber && `Member ID ${memberNumber}`,
          groupNumber && `Group ${groupNumber}`,
        ]
          .filter(Boolean)
          .join('\n'),
      }))}
    />
  );
});
