import House from 'lucide-react-native/icons/house';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useServices } from '../../components/ServicesContext';
import { StalePrintoutNotice } from '../../components/StalePrintoutNotice';
import { useComputed } from '../../components/useComputed';
import { getLocalDate } from '../../domain/time';
import { formatRelativeDate } from '../../domain/timeFormat';
import { trackBinderVisit } from '../../services/binderVisit';
import { findTodayPrompt } from '../../services/todayPrompt';
import { markActivityViewed } from '../../store/activity';
import { dismissReturnReview } from '../../store/awayStays';
import { Notice } from '../../ui/Notice';

/** At most one card: the review after a return, then new activity, then a stale printout. */
export const TodayPromptCard = observer(function TodayPromptCard() {
  const { navigate } = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { device } = useServices();
  const { binderId } = binderStore;
  const prompt = useComputed(
    useCallback(() => findTodayPrompt(binderStore, device.nowMs), [binderStore, device]),
  );
  useEffect(() => trackBinderVisit(binderStore, device), [binderStore, device]);

  if (prompt?.kind === 'medicationReview') {
    const returnDate = formatRelativeDate(getLocalDate(prompt.returnAt, display.timeZone), display);
    return (
      <Notice
        tone="accent"
        icon={House}
        title={`${binderStore.binder.name} came home ${returnDate}`}
        message="The medication list hasn’t been reviewed since."
        actions={[
          {
            label: 'Review medications',
            onPress: () => navigate('MedicationReview', { binderId }),
          },
        ]}
        onDismiss={() => dismissReturnReview(binderStore, prompt.returnAt)}
      />
    );
  }
  if (prompt?.kind === 'activity') {
    return (
      <Notice
        tone="violet"
        icon={Newspaper}
        title="Since you last looked"
        message={`${prompt.summary}.`}
        actions={[
          { label: 'See what’s new', onPress: () => navigate('ActivityFeed', { binderId }) },
        ]}
        onDismiss={() => markActivityViewed(binderStore)}
      />
    );
  }
  return <StalePrintoutNotice />;
});
