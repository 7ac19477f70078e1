import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { observer } from 'mobx-react-lite';

import { useBinderStore } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import { useTierGate } from '../../components/useTierGate';
import { listCurrentMembers } from '../../domain/member';
import { FREE_TIER_COUNTS } from '../../domain/tier';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Footnote } from '../../ui/Section';
import { ConnectionNotice } from './ConnectionNotice';
import { MemberRow } from './MemberRow';
import { OwnerOnlyScreen } from './OwnerOnlyScreen';

export const MembersScreen = observer(function MembersScreen() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const { sync } = useSession();
  const runWithinTier = useTierGate();
  const { binderId, binder, isOwner, tier } = binderStore;
  if (!isOwner) return <OwnerOnlyScreen actionText="invite people and change who has access" />;

  const members = listCurrentMembers(binderStore.listRecords('member'));
  const inviteAction = {
    label: 'Invite someone',
    icon: UserPlus,
    onPress: () =>
      runWithinTier({ limit: 'members', binderStore }, () =>
        navigation.navigate('InviteMember', { binderId }),
      ),
  };

  return (
    <Screen
      title="Circle"
      subtitle={`Who shares the binder for ${binder.name}`}
      onRefresh={() => sync.syncNow()}
    >
      <ConnectionNotice actionName="Changing the circle" />
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      {members.length > 1 ? (
        <>
          <Button {...inviteAction} />
          <Footnote>Everyone in the circle can read every note and document.</Footnote>
        </>
      ) : (
        <EmptyState
          icon={Users}
          title="Share the care"
          message="Invite family or an aide, so everyone sees the same doses and notes. They need an iPhone, and no new account."
          action={inviteAction}
        />
      )}
      {tier === 'free' && (
        <Footnote>
          The free plan has room for {FREE_TIER_COUNTS.members} people, counting you and anyone
          invited.
        </Footnote>
      )}
    </Screen>
  );
});
