import Archive from 'lucide-react-native/icons/archive';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { BinderPhotoField } from '../../components/BinderPhotoField';
import { ConflictNotice } from '../../components/ConflictNotice';
import { NotificationsDeniedNotice } from '../../components/NotificationsDeniedNotice';
import { ReminderSwitches } from '../../components/ReminderSwitches';
import { useAppNavigation } from '../../components/routes';
import { BINDER_RECORD_ID } from '../../domain/records/binder';
import { formatTimeZone } from '../../domain/timeFormat';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { ArchiveRow } from './ArchiveRow';

export const BinderSettingsScreen = observer(function BinderSettingsScreen() {
  const { navigate } = useAppNavigation();
  const binderStore = useBinderStore();
  const { binderId, binder, access, canEdit, isArchived, isOwner } = binderStore;
  const params = { binderId };
  const ownerName = binderStore.getMemberName(binder.ownerMemberId);
  const editNames = canEdit ? () => navigate('BinderNames', params) : undefined;

  return (
    <Screen title="Binder settings">
      <BinderPhotoField />
      <ConflictNotice targetId={BINDER_RECORD_ID} />
      {isArchived && (
        <Notice
          tone="violet"
          icon={Archive}
          title="This binder is archived"
          message={`It’s read-only and sends no reminders. ${isOwner ? 'You' : ownerName} can unarchive it.`}
        />
      )}
      <RowGroup>
        <Row title="Binder name" subtitle={binder.name} onPress={editNames} />
        <Row
          title="Your name"
          subtitle={binderStore.getMemberName(access.memberId)}
          onPress={editNames}
        />
        <Row
          title="Time zone"
          subtitle={formatTimeZone(binder.timeZone)}
          onPress={canEdit ? () => navigate('BinderTimeZone', params) : undefined}
        />
      </RowGroup>
      {!isArchived && (
        <Section title="Reminders on this iPhone">
          <NotificationsDeniedNotice />
          <ReminderSwitches binderStore={binderStore} />
        </Section>
      )}
      <Section title={isOwner ? 'Archive or delete' : 'Membership'}>
        <RowGroup>
          {isOwner && <ArchiveRow />}
          {isOwner ? (
            <LinkRow
              title="Delete binder"
              subtitle="For everyone in the circle"
              icon={Trash}
              tone="danger"
              onPress={() => navigate('DeleteBinder', params)}
            />
          ) : (
            <LinkRow
              title="Leave binder"
              subtitle={`Shared by ${ownerName}`}
              icon={LogOut}
              tone="danger"
              onPress={() => navigate('LeaveBinder', params)}
            />
          )}
        </RowGroup>
      </Section>
    </Screen>
  );
});
