import { useEffect } from 'react';

import { useSession } from '../../components/ServicesContext';
import { deleteAbandonedDrafts } from '../../services/DocumentDraft';

export function DocumentEffects(): null {
  const { store } = useSession();
  useEffect(() => {
    deleteAbandonedDrafts(store).catch(console.error);
  }, [store]);
  return null;
}
