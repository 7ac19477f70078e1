import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { MemberAvatar } from '../../components/MemberAvatar';
import { useAppNavigation } from '../../components/routes';
import type { HistoryEntry } from '../../store/doseHistory';
import { IconTile } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { describeHistoryEntry } from './historyText';

const ICON_SIZE = 36;
const DUPLICATE_TEXT = 'Recorded twice. This record doesn’t change the count.';

function HistoryIcon({ entry }: { entry: HistoryEntry }): ReactElement {
  if (entry.kind === 'step') return <IconTile icon={CalendarClock} tone="blue" size={ICON_SIZE} />;
  if (entry.kind === 'adjustment') {
    const icon = entry.adjustment.kind === 'refill' ? PackagePlus : ClipboardList;
    return <IconTile icon={icon} tone="accent" size={ICON_SIZE} />;
  }
  if (entry.event.deletedAt !== null)
    return <IconTile icon={Undo} tone="neutral" size={ICON_SIZE} />;
  return <MemberAvatar memberId={entry.event.givenBy} size={ICON_SIZE} />;
}

export const HistoryRow = observer(function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const binderStore = useBinderStore();
  const navigation = useAppNavigation();
  const { binderId, canEdit } = binderStore;
  const { title, subtitle, details } = describeHistoryEntry(binderStore, entry, useTimeDisplay());
  const isDose = entry.kind === 'dose';
  const isRemoved = isDose && entry.event.deletedAt !== null;
  const isDuplicate = isDose && entry.isDuplicate;
  const openCorrection = () =>
    navigation.navigate('DoseCorrectionForm', { binderId, doseEventId: entry.id });

  return (
    <Row
      title={isRemoved ? `Removed: ${title}` : title}
      titleColor={isRemoved ? 'textSecondary' : 'text'}
      subtitle={subtitle}
      accessibilityLabel={[
        title,
        subtitle,
        ...details,
        ...(isDuplicate ? [DUPLICATE_TEXT] : []),
      ].join(', ')}
      leading={<HistoryIcon entry={entry} />}
      onPress={canEdit && isDose && !isRemoved ? openCorrection : undefined}
    >
      {details.map((detail) => (
        <Text key={detail} variant="secondary" color="textSecondary">
          {detail}
        </Text>
      ))}
      {isDuplicate && (
        <Text variant="secondaryStrong" color="warning">
          {DUPLICATE_TEXT}
        </Text>
      )}
    </Row>
  );
});
