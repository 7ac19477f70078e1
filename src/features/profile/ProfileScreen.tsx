import CircleCheck from 'lucide-react-native/icons/circle-check';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { ConflictNotice } from '../../components/ConflictNotice';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { PROFILE_RECORD_ID } from '../../domain/records/binder';
import { getLocalDate } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { markProfileReviewed } from '../../store/profile';
import { Button } from '../../ui/Button';
import { usePlatform } from '../../ui/PlatformContext';
import { Screen } from '../../ui/Screen';
import { Footnote, Section } from '../../ui/Section';
import {
  CareNoteSection,
  CodeStatusSection,
  EmergencyContactSection,
  IdentitySection,
} from './DetailSections';
import { AllergySection, ConditionSection, InsuranceSection } from './ItemSections';
import { ProfileHeader } from './ProfileHeader';

export const ProfileScreen = observer(function ProfileScreen() {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { haptics, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { reviewedAt } = binderStore.profile;

  const markReviewed = () => {
    if (!reportWrite(markProfileReviewed(binderStore))) return;
    haptics.play('success');
    toasts.show({ message: 'Marked as reviewed today' });
  };

  return (
    <Screen
      title="Profile"
      subtitle={
        reviewedAt === null
          ? 'What a new doctor or caregiver asks first'
          : `Reviewed ${formatDate(getLocalDate(reviewedAt, display.timeZone), display)}`
      }
    >
      <ConflictNotice targetId={PROFILE_RECORD_ID} />
      <ProfileHeader />
      <CodeStatusSection />
      <AllergySection />
      <ConditionSection />
      <CareNoteSection />
      <EmergencyContactSection />
      <InsuranceSection />
      <IdentitySection />
      {binderStore.canEdit && (
        <Section title="Is it all up to date?">
          <Button label="Mark as reviewed" icon={CircleCheck} onPress={markReviewed} />
          <Footnote>The date prints on the emergency page.</Footnote>
        </Section>
      )}
    </Screen>
  );
});
