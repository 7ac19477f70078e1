import { observer } from 'mobx-react-lite';

import type { FieldProps } from '../ui/form/Field';
import { SelectField } from '../ui/form/SelectField';
import { useBinderStore } from './BinderContext';

interface MemberFieldProps extends FieldProps {
  /** A member ID. */
  value: string | null;
  onChange: (memberId: string | null) => void;
}

/** Chooses a member. A removed member is listed only while they are the current value. */
export const MemberField = observer(function MemberField(props: MemberFieldProps) {
  const memberOptions = useBinderStore()
    .listRecords('member')
    .filter(({ id, status }) => status !== 'removed' || id === props.value)
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  return (
    <SelectField {...props} options={[...memberOptions, { value: null, label: 'No one yet' }]} />
  );
});
