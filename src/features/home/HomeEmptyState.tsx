import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';

import { useSession } from '../../components/ServicesContext';
import { EmptyState } from '../../ui/EmptyState';

const EMPTY_STATE_TEXTS = {
  searching: {
    title: 'Looking for your binders…',
    message: 'Any that you own or have joined will appear here in a moment.',
  },
  unreachable: {
    title: 'Can’t reach iCloud',
    message: 'Any binders that you own or have joined will appear once this iPhone can sync.',
  },
  empty: {
    title: 'No binders yet',
    message:
      'A binder keeps one person’s medications, notes and papers where the whole family can find them.',
  },
};

/** Says that the account has no binder only after a full sync has confirmed it. */
export const HomeEmptyState = observer(function HomeEmptyState({
  onCreate,
}: {
  onCreate: () => void;
}) {
  const { sync } = useSession();
  const [hasSynced, setHasSynced] = useState(false);
  useEffect(() => {
    void sync.syncNow().then(() => setHasSynced(true));
  }, [sync]);

  const reachableText = hasSynced ? EMPTY_STATE_TEXTS.empty : EMPTY_STATE_TEXTS.searching;
  return (
    <EmptyState
      {...(sync.problem === null ? reachableText : EMPTY_STATE_TEXTS.unreachable)}
      action={{ label: 'Create a binder for someone you care for', onPress: onCreate }}
    />
  );
});
