import type { BinderParams, Feature } from '../../components/routes';
import { DeleteBinderScreen } from './DeleteBinderScreen';
import { InvitationEffects } from './InvitationEffects';
import { InviteMemberSheet } from './InviteMemberSheet';
import { JoinBinderSheet } from './JoinBinderSheet';
import { LeaveBinderScreen } from './LeaveBinderScreen';
import { MembersScreen } from './MembersScreen';
import { ReceivedInvitationSheet } from './ReceivedInvitationSheet';

declare module '../../components/routes' {
  interface Routes {
    Members: BinderParams;
    InviteMember: BinderParams;
    JoinBinder: undefined;
    ReceivedInvitation: { invitationId: string };
    DeleteBinder: BinderParams;
    LeaveBinder: BinderParams;
  }
}

export const membersFeature: Feature = {
  screens: [
    { name: 'Members', component: MembersScreen },
    { name: 'InviteMember', component: InviteMemberSheet, presentation: 'sheet' },
    { name: 'JoinBinder', component: JoinBinderSheet, presentation: 'sheet' },
    { name: 'ReceivedInvitation', component: ReceivedInvitationSheet, presentation: 'sheet' },
    { name: 'DeleteBinder', component: DeleteBinderScreen },
    { name: 'LeaveBinder', component: LeaveBinderScreen },
  ],
  Effects: InvitationEffects,
};
