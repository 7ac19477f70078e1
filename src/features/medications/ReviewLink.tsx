import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { getLocalDate } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';

export const ReviewLink = observer(function ReviewLink() {
  const { binderId, profile } = useBinderStore();
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const reviewedDate =
    profile.medicationsReviewedAt === undefined
      ? null
      : getLocalDate(profile.medicationsReviewedAt, display.timeZone);
  return (
    <Section title="After a visit">
      <RowGroup>
        <LinkRow
          title="Review medications"
          subtitle={
            reviewedDate === null
              ? 'Keep, change or stop each one'
              : `Last reviewed ${formatDate(reviewedDate, display)}`
          }
          icon={ClipboardCheck}
          tone="accent"
          onPress={() => navigation.navigate('MedicationReview', { binderId })}
        />
      </RowGroup>
    </Section>
  );
});
