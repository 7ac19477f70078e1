import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { reaction } from 'mobx';
import { useContext, useEffect } from 'react';

import { useSession } from '../../components/ServicesContext';

/** Opens the sheet of an invitation that the system delivers, also at a cold start. */
export function InvitationEffects(): null {
  const container = useContext(NavigationContainerRefContext);
  const { joining } = useSession().sync;

  useEffect(
    () =>
      reaction(
        () => joining.receivedInvitations.at(-1)?.id,
        (invitationId) => {
          if (invitationId === undefined) return;
          container?.dispatch(CommonActions.navigate('ReceivedInvitation', { invitationId }));
        },
        { fireImmediately: true },
      ),
    [container, joining],
  );
  return null;
}
