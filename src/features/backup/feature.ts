import type { BinderParams, Feature } from '../../components/routes';
import { BackupEffects } from './BackupEffects';
import { BackupScreen } from './BackupScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';

declare module '../../components/routes' {
  interface Routes {
    Backup: BinderParams;
    RestoreBackup: undefined;
  }
}

export const backupFeature: Feature = {
  screens: [
    { name: 'Backup', component: BackupScreen },
    { name: 'RestoreBackup', component: RestoreBackupScreen },
  ],
  Effects: BackupEffects,
};
