import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MemberAvatar } from '../../components/MemberAvatar';
import { formatMemberRole, getMemberAccess, type MemberAccess } from '../../domain/member';
import type { Member } from '../../domain/records';
import { Badge } from '../../ui/Badge';
import { Row } from '../../ui/Row';
import { SPACING, type Tone } from '../../ui/tokens';
import { useMemberActions } from './useMemberActions';

const STATUS_BADGES: Record<
  Exclude<MemberAccess, 'owner'> | 'busy',
  { label: string; tone: Tone }
> = {
  joined: { label: 'Joined', tone: 'accent' },
  invited: { label: 'Invited, not joined yet', tone: 'warning' },
  noAccess: { label: 'Needs a new invitation', tone: 'neutral' },
  busy: { label: 'Updating…', tone: 'neutral' },
};

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { isBusy, openMenu } = useMemberActions(member);
  const access = getMemberAccess(member);
  const roleText = formatMemberRole(member);
  const avatar = <MemberAvatar memberId={member.id} size={44} />;
  if (access === 'owner') {
    return <Row title={`${member.displayName} (you)`} subtitle={roleText} leading={avatar} />;
  }

  const badge = STATUS_BADGES[isBusy ? 'busy' : access];
  return (
    <Row
      title={member.displayName}
      subtitle={roleText}
      accessibilityLabel={`${member.displayName}, ${roleText}, ${badge.label}`}
      leading={avatar}
      onPress={isBusy ? undefined : openMenu}
    >
      <View style={{ marginTop: SPACING.xs }}>
        <Badge {...badge} />
      </View>
    </Row>
  );
}
