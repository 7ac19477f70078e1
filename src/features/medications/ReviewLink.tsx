import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { formatReviewProgress } from '../../domain/medicationReview';
import { getLocalDate } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { findUnfinishedReview, getReviewItems } from '../../store/medicationReviews';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';

export const ReviewLink = observer(function ReviewLink() {
  const binderStore = useBinderStore();
  const { binderId, profile } = binderStore;
  const { nowMs } = useServices().device;
  const display = useTimeDisplay();
  const navigation = useAppNavigation();
  const reviewedDate =
    profile.medicationsReviewedAt === undefined
      ? null
      : getLocalDate(profile.medicationsReviewedAt, display.timeZone);
  const lastReviewText =
    reviewedDate === null
      ? 'Keep, change or stop each one'
      : `Last reviewed ${formatDate(reviewedDate, display)}`;
  const review = findUnfinishedReview(binderStore, nowMs);
  const progressText =
    review && `Continue: ${formatReviewProgress(getReviewItems(binderStore, review, nowMs))}`;
  return (
    <Section title="After a visit">
      <RowGroup>
        <LinkRow
          title="Review medications"
          subtitle={progressText ?? lastReviewText}
          icon={ClipboardCheck}
          tone="accent"
          onPress={() => navigation.navigate('MedicationReview', { binderId })}
        />
      </RowGroup>
    </Section>
  );
});
