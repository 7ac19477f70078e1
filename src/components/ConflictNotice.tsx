import { observer } from 'mobx-react-lite';

import { listOpenConflicts } from '../store/conflicts';
import { useBinderStore } from './BinderContext';
import { ConflictCard } from './ConflictCard';

/** The unresolved conflicts of one record. */
export const ConflictNotice = observer(function ConflictNotice({ targetId }: { targetId: string }) {
  return listOpenConflicts(useBinderStore(), targetId).map((conflict) => (
    <ConflictCard key={conflict.id} conflict={conflict} />
  ));
});
