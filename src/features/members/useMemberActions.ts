import { useState } from 'react';

import { useBinderStore } from '../../components/BinderContext';
import { requestConfirmation } from '../../components/requestConfirmation';
import { useSession } from '../../components/ServicesContext';
import { formatMemberRole, getMemberAccess } from '../../domain/member';
import type { Member } from '../../domain/records';
import type { DialogAction } from '../../platform/feedback';
import { usePlatform } from '../../ui/PlatformContext';
import { describeSharingFailure } from './sharingText';
import { useFailureAlert } from './useFailureAlert';
import { useShareInvitation } from './useShareInvitation';

type MemberAction = 'resendInvitation' | 'changeRole' | 'cancelInvitation' | 'remove';

function listActions(member: Member): DialogAction<MemberAction>[] {
  const changeRole = {
    value: 'changeRole',
    label: member.role === 'viewer' ? 'Let them make changes' : 'Make view only',
  } as const;
  const remove = { value: 'remove', label: 'Remove from circle', isDestructive: true } as const;
  switch (getMemberAccess(member)) {
    case 'invited':
      return [
        { value: 'resendInvitation', label: 'Send invitation again' },
        changeRole,
        { value: 'cancelInvitation', label: 'Cancel invitation', isDestructive: true },
      ];
    case 'joined':
      return [changeRole, remove];
    default:
      return [remove];
  }
}

export function useMemberActions(member: Member): { isBusy: boolean; openMenu: () => void } {
  const binderStore = useBinderStore();
  const { members: memberService } = useSession().sync;
  const { dialogs, toasts } = usePlatform();
  const showFailure = useFailureAlert();
  const shareInvitation = useShareInvitation();
  const [isBusy, setIsBusy] = useState(false);
  const { id, displayName: name } = member;

  const resendInvitation = async () => {
    const result = await memberService.getInvitationUrl(binderStore, id);
    if (result.kind === 'available') return shareInvitation(name, result.url);
    if (result.kind !== 'notPending') {
      return showFailure(describeSharingFailure('Sending an invitation', result));
    }
    const hasJoined = binderStore.findRecord('member', id)?.status === 'active';
    toasts.show({
      message: hasJoined
        ? `${name} has already joined`
        : `That link expired. Invite ${name} again.`,
    });
  };

  const changeRole = async () => {
    const role = member.role === 'viewer' ? 'editor' : 'viewer';
    const result = await memberService.changeRole(binderStore, id, role);
    if (result.kind !== 'done')
      return showFailure(describeSharingFailure('Changing a role', result));
    toasts.show({ message: `${name} can now ${role === 'editor' ? 'make changes' : 'only view'}` });
  };

  const removeMember = async (actionName: string, successMessage: string) => {
    const result = await memberService.removeMember(binderStore, id);
    if (result.kind !== 'done') return showFailure(describeSharingFailure(actionName, result));
    toasts.show({ message: successMessage });
  };

  const confirmRemoval = async () => {
    const isConfirmed = await requestConfirmation(dialogs, {
      title: `Remove ${name}?`,
      message:
        'The binder is erased from their iPhone the next time it syncs. What they recorded stays here, with their name.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeMember('Removing someone', `${name} was removed`);
  };

  const handlers: Record<MemberAction, () => Promise<void>> = {
    resendInvitation,
    changeRole,
    cancelInvitation: () => removeMember('Canceling an invitation', 'Invitation canceled'),
    remove: confirmRemoval,
  };

  const runChosenAction = async () => {
    const action = await dialogs.showActionSheet({
      title: name,
      message: formatMemberRole(member),
      actions: listActions(member),
      cancelLabel: 'Close',
    });
    if (action === null) return;
    setIsBusy(true);
    await handlers[action]().finally(() => setIsBusy(false));
  };

  return { isBusy, openMenu: () => void runChosenAction() };
}
