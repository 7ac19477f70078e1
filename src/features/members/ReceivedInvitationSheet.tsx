import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import type { RouteProps } from '../../components/routes';
import { useSession } from '../../components/ServicesContext';
import { EmptyState } from '../../ui/EmptyState';
import { LoadingState } from '../../ui/LoadingState';
import { Sheet } from '../../ui/Sheet';
import { JoinProgress } from './JoinProgress';
import { describeJoinFailure } from './sharingText';

/** Shows the result of accepting a link that the user opened through the system. */
export const ReceivedInvitationSheet = observer(function ReceivedInvitationSheet({
  route,
}: RouteProps<'ReceivedInvitation'>) {
  const { invitationId } = route.params;
  const { joining } = useSession().sync;
  const result = joining.receivedInvitations.find(({ id }) => id === invitationId)?.result;
  useEffect(() => () => joining.dismissInvitation(invitationId), [joining, invitationId]);
  if (result && 'binderId' in result) return <JoinProgress result={result} />;

  const retryAction = {
    label: 'Try again',
    onPress: () => void joining.acceptInvitation(invitationId),
  };
  return (
    <Sheet title="Join a binder" closeLabel="Close">
      {result ? (
        <EmptyState
          icon={Link}
          tone="warning"
          {...describeJoinFailure(result)}
          action={result.kind === 'unavailable' ? retryAction : undefined}
        />
      ) : (
        <LoadingState message="Accepting your invitation…" />
      )}
    </Sheet>
  );
});
