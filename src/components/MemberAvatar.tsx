import { observer } from 'mobx-react-lite';

import type { BinderStore } from '../store/BinderStore';
import { Avatar } from '../ui/Avatar';
import type { Tone } from '../ui/tokens';
import { useBinderStore } from './BinderContext';

const MEMBER_TONES: Tone[] = ['violet', 'blue', 'warning', 'accent'];

/** Assigned in joining order, so a member has the same color on every device. */
export function getMemberTone(binderStore: BinderStore, memberId: string): Tone {
  const index = binderStore.listRecords('member').findIndex(({ id }) => id === memberId);
  return MEMBER_TONES[index % MEMBER_TONES.length] ?? 'neutral';
}

export const MemberAvatar = observer(function MemberAvatar({
  memberId,
  size,
}: {
  memberId: string;
  size?: number;
}) {
  const binderStore = useBinderStore();
  return (
    <Avatar
      name={binderStore.getMemberName(memberId)}
      tone={getMemberTone(binderStore, memberId)}
      size={size}
    />
  );
});
