import Archive from 'lucide-react-native/icons/archive';
import { observer } from 'mobx-react-lite';

import { AWAY_REASON_ICONS } from '../../components/awayReasonIcons';
import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useArchiveToggle } from '../../components/useArchiveToggle';
import { formatAwayStay } from '../../domain/awayPeriod';
import { getLocalDate } from '../../domain/time';
import { formatDate } from '../../domain/timeFormat';
import { findOpenStay } from '../../store/awayStays';
import { Notice } from '../../ui/Notice';

/** Says why reminders are off: the binder is archived, or the person is in hospital or away. */
export const BinderStatusNotice = observer(function BinderStatusNotice() {
  const { navigate } = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const toggleArchived = useArchiveToggle();
  const { binderId, binder, canEdit, isOwner } = binderStore;

  if (binder.archivedAt !== null) {
    const ownerName = isOwner ? 'You' : binderStore.getMemberName(binder.ownerMemberId);
    return (
      <Notice
        tone="violet"
        icon={Archive}
        title={`Archived on ${formatDate(getLocalDate(binder.archivedAt, display.timeZone), display)}`}
        message={`Everything is kept to read and print, and reminders are off. ${ownerName} can unarchive it at any time.`}
        actions={
          isOwner ? [{ label: 'Unarchive binder', onPress: () => void toggleArchived() }] : []
        }
      />
    );
  }

  const stay = findOpenStay(binderStore);
  if (!stay) return null;
  const editActions = [
    { label: 'Back home', onPress: () => navigate('ReturnHomeForm', { binderId }) },
    {
      label: 'Edit',
      accessibilityLabel: 'Edit stay',
      onPress: () => navigate('AwayPeriodForm', { binderId }),
    },
  ];
  return (
    <Notice
      tone="blue"
      icon={AWAY_REASON_ICONS[stay.reason]}
      title={formatAwayStay(stay, display)}
      message={`${stay.note}\nReminders are paused, and no dose is marked missed.`.trim()}
      actions={canEdit ? editActions : []}
    />
  );
});
