import type { Databases } from '../platform/database';
import type { AppearancePreference } from '../platform/device';
import { LocalValues, type LocalKey } from '../store/LocalValues';
import { DEVICE_MIGRATIONS, migrateDatabase } from '../store/migrations';
import { ObservableDatabase } from '../store/ObservableDatabase';

export const APPEARANCE_KEY: LocalKey<AppearancePreference> = {
  name: 'appearance',
  defaultValue: 'system',
};

/** Opens the values that belong to the device rather than to an iCloud account. */
export function openPreferences(databases: Databases): LocalValues {
  const connection = databases.open('device.db');
  migrateDatabase(connection, DEVICE_MIGRATIONS);
  return new LocalValues(new ObservableDatabase(connection), 'device');
}
