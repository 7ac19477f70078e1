import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';

import { AddButton } from '../../components/AddButton';
import { useBinderStore } from '../../components/BinderContext';
import { requestConfirmation } from '../../components/requestConfirmation';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { useWriteFeedback } from '../../components/useWriteFeedback';
import { formatReviewProgress, toggleKept, type ReviewItem } from '../../domain/medicationReview';
import { formatCount, formatList } from '../../domain/text';
import { getLocalDateTime } from '../../domain/time';
import {
  createReview,
  findUnfinishedReview,
  getReviewItems,
  storeReview,
} from '../../store/medicationReviews';
import { completeMedicationReview } from '../../store/medicationWrites';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { usePlatform } from '../../ui/PlatformContext';
import { Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
import { ReviewCard } from './ReviewCard';

export const MedicationReviewScreen = observer(function MedicationReviewScreen() {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { dialogs, haptics, toasts } = usePlatform();
  const reportWrite = useWriteFeedback();
  const { nowMs } = useServices().device;
  const now = getLocalDateTime(nowMs, binderStore.timeZone);
  const [review, setReview] = useState(
    () => findUnfinishedReview(binderStore, nowMs) ?? createReview(binderStore, nowMs),
  );
  useEffect(() => storeReview(binderStore, review), [binderStore, review]);
  const { binderId, canEdit } = binderStore;
  const items = getReviewItems(binderStore, review, nowMs);
  const undecidedNames = items
    .filter(({ decision }) => decision === null)
    .map(({ medication }) => medication.name);

  const openNewForm = () => navigation.navigate('MedicationForm', { binderId });

  const toggleKeep = (item: ReviewItem) => {
    haptics.play('selection');
    setReview({ ...review, state: toggleKept(review.state, item) });
  };

  const confirmKeepingRest = () =>
    requestConfirmation(dialogs, {
      title: `${formatCount(undecidedNames.length, 'medication')} not reviewed yet`,
      message: formatList(undecidedNames),
      confirmLabel: 'Keep and finish',
      cancelLabel: 'Go back',
    });

  const finishReview = async () => {
    if (undecidedNames.length > 0 && !(await confirmKeepingRest())) return;
    if (!reportWrite(completeMedicationReview(binderStore))) return;
    haptics.play('success');
    toasts.show({ message: 'Review saved. Its date is on the emergency page.' });
    navigation.goBack();
  };

  return (
    <Screen
      title="Review medications"
      subtitle={items.length > 0 ? formatReviewProgress(items) : undefined}
      barRight={canEdit && <AddButton label="Add medication" onPress={openNewForm} />}
      footer={canEdit && <Button label="Finish review" onPress={() => void finishReview()} />}
    >
      {items.length === 0 ? (
        <EmptyState
          icon={Pill}
          tone="blue"
          title="No current medications"
          message="Add any new ones, then finish the review."
        />
      ) : (
        <Footnote>
          Go through the latest list from the doctor or hospital. Changes save as you make them.
        </Footnote>
      )}
      <TimeZoneNote />
      {items.map((item) => (
        <ReviewCard
          key={item.medication.id}
          {...item}
          now={now}
          onToggleKeep={() => toggleKeep(item)}
        />
      ))}
      {canEdit && (
        <Button
          label="Add a new medication"
          variant="secondary"
          icon={Plus}
          onPress={openNewForm}
        />
      )}
    </Screen>
  );
});
