import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { capitalizeFirst } from '../../domain/text';
import { updateProfile, type ProfileItemType } from '../../store/profile';
import { Row } from '../../ui/Row';
import type { ColorName } from '../../ui/tokens';
import { CheckRow } from './CheckRow';
import { ITEM_FORMS } from './profileItemForms';
import { FactRow, ProfileSection } from './ProfileSection';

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
  emptyRow = <FactRow />,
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
  const emptyRow = binderStore.canEdit ? (
    <CheckRow
      title="No known allergies"
      subtitle={
        hasNoKnownAllergies
          ? undefined
          : 'Until you check this or add one, allergies are not recorded.'
      }
      isChecked={hasNoKnownAllergies}
      onPress={() =>
        reportWrite(updateProfile(binderStore, { hasNoKnownAllergies: !hasNoKnownAllergies }))
      }
    />
  ) : (
    <FactRow value={hasNoKnownAllergies ? 'No known allergies' : ''} />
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
