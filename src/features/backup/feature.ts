import type { BinderParams, Feature } from '../../components/routes';

declare module '../../components/routes' {
  interface Routes {
    Backup: BinderParams;
    RestoreBackup: undefined;
  }
}

export const backupFeature: Feature = { screens: [] };
