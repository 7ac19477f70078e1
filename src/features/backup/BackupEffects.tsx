import { useEffect } from 'react';

import { useSession } from '../../components/ServicesContext';
import { deleteAbandonedBackupFiles } from '../../services/backup/backupFiles';

export function BackupEffects(): null {
  const { store } = useSession();
  useEffect(() => {
    deleteAbandonedBackupFiles(store).catch(console.error);
  }, [store]);
  return null;
}
