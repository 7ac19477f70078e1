import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Files from 'lucide-react-native/icons/files';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import Pill from 'lucide-react-native/icons/pill';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { formatCount, preventLineBreaks } from '../../domain/text';
import type { DeletedItem, RestorableType } from '../../store/deletedItems';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/tokens';
import { formatItemKind, formatItemTitle } from './deletedItemText';
import { useRestoreItem } from './useRestoreItem';

const EXPIRY_WARNING_DAY_COUNT = 3;

const TYPE_ICONS: Record<RestorableType, { icon: LucideIcon; tone: Tone }> = {
  allergy: { icon: TriangleAlert, tone: 'danger' },
  appointment: { icon: CalendarDays, tone: 'blue' },
  awayPeriod: { icon: Hospital, tone: 'violet' },
  condition: { icon: HeartPulse, tone: 'danger' },
  contact: { icon: Phone, tone: 'violet' },
  document: { icon: Files, tone: 'warning' },
  insurance: { icon: IdCard, tone: 'blue' },
  logEntry: { icon: NotebookPen, tone: 'violet' },
  medication: { icon: Pill, tone: 'accent' },
  question: { icon: MessageCircleQuestionMark, tone: 'blue' },
  task: { icon: ListChecks, tone: 'accent' },
};

export const DeletedItemRow = observer(function DeletedItemRow({ item }: { item: DeletedItem }) {
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const restoreItem = useRestoreItem();
  const { record, deletedByName, remainingDayCount } = item;
  const title = formatItemTitle(binderStore, record);
  return (
    <Row
      title={title}
      subtitle={formatItemKind(record, display)}
      leading={<IconTile {...TYPE_ICONS[record.type]} />}
      trailing={
        binderStore.canEdit && (
          <Button
            label="Restore"
            accessibilityLabel={`Restore ${title}`}
            variant="secondary"
            isCompact
            onPress={() => void restoreItem(record)}
          />
        )
      }
    >
      <Text variant="secondary" color="textSecondary">
        {`Deleted by ${deletedByName}`}
      </Text>
      <Text
        variant="secondary"
        color={remainingDayCount <= EXPIRY_WARNING_DAY_COUNT ? 'warning' : 'textSecondary'}
      >
        {`${preventLineBreaks(formatCount(remainingDayCount, 'day'))} left`}
      </Text>
    </Row>
  );
});
