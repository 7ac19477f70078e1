import { type } from 'arktype';
import Eye from 'lucide-react-native/icons/eye';
import { observer } from 'mobx-react-lite';
import { useController } from 'react-hook-form';

import { useBinderStore } from '../../components/BinderContext';
import { useSession } from '../../components/ServicesContext';
import { createNameRule } from '../../domain/formRules';
import { ROLE_LABELS } from '../../domain/labels';
import type { MemberRole } from '../../sync/access';
import type { Invitation } from '../../sync/invitations';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormTextField } from '../../ui/form/TextField';
import { useSheetForm } from '../../ui/form/useSheetForm';
import { Notice } from '../../ui/Notice';
import { Footnote } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { ConnectionNotice } from './ConnectionNotice';
import { describeSharingFailure } from './sharingText';
import { useFailureAlert } from './useFailureAlert';
import { useShareInvitation } from './useShareInvitation';

const schema = type({
  displayName: createNameRule('Enter their name, so the family can see who did what.'),
  role: "'editor' | 'viewer'",
  isCaredFor: 'boolean',
});

const ROLE_OPTIONS = (['editor', 'viewer'] as const).map((value) => ({
  value,
  label: ROLE_LABELS[value],
}));

const ROLE_HINTS: Record<MemberRole, string> = {
  editor: 'Checks off doses, writes notes and edits anything in the binder.',
  viewer: 'Reads the binder, and prints or shares the emergency packet.',
};

export const InviteMemberSheet = observer(function InviteMemberSheet() {
  const binderStore = useBinderStore();
  const { members: memberService } = useSession().sync;
  const showFailure = useFailureAlert();
  const shareInvitation = useShareInvitation();

  const inviteMember = async (invitation: Invitation) => {
    const result = await memberService.inviteMember(binderStore, invitation);
    switch (result.kind) {
      case 'invited':
        void shareInvitation(invitation.displayName, result.url);
        return true;
      case 'linkDelayed':
        showFailure({
          title: 'The link isn’t ready yet',
          message: `${invitation.displayName} is listed as invited, but iCloud didn’t finish. Tap their name later to send the invitation.`,
        });
        return true;
      default:
        showFailure(describeSharingFailure('Inviting someone', result));
        return false;
    }
  };
  const form = useSheetForm({
    schema,
    defaultValues: { displayName: '', role: 'editor', isCaredFor: false },
    save: inviteMember,
  });
  const { control } = form;
  const { field: role } = useController({ control, name: 'role' });
  const { field: isCaredFor } = useController({ control, name: 'isCaredFor' });

  return (
    <Sheet title="Invite">
      <ConnectionNotice actionName="Inviting someone" />
      <Card>
        <FormTextField
          control={control}
          name="displayName"
          label="Their name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          autoFocus
        />
        <ChoiceField
          label="Role"
          hint={ROLE_HINTS[role.value]}
          options={ROLE_OPTIONS}
          value={role.value}
          onChange={role.onChange}
        />
        <SwitchRow
          label="This is the person cared for"
          value={isCaredFor.value}
          onChange={isCaredFor.onChange}
        />
      </Card>
      <Notice
        tone="blue"
        icon={Eye}
        title="They’ll see everything"
        message="Members can read every note and document in this binder, past ones included."
      />
      <Button label="Send invitation" isBusy={form.isSaving} onPress={form.submit} />
      <Footnote>
        Next, you choose how to send the link. It works once, for whoever opens it first.
      </Footnote>
    </Sheet>
  );
});
