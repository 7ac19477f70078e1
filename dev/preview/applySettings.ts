import type { FakePlatform } from '../../test/fakes/createFakePlatform';
import type { Settings } from './settings';

const OTHER_ACCOUNT_NAME = '_someone-else';

function applyCloudSettings({ cloud }: FakePlatform, accountName: string, settings: Settings) {
  const { account, cloudSaves } = settings;
  cloud.interceptRequest = async (method, send) =>
    method === 'saveRecords' && cloudSaves !== 'accepted'
      ? { kind: 'failure', error: { code: cloudSaves } }
      : send();
  cloud.setAccount(
    account === 'noAccount' ? 'noAccount' : 'available',
    account === 'otherAccount' ? OTHER_ACCOUNT_NAME : accountName,
  );
}

/** `accountName` is the iCloud account of the device's user. */
export function applySettings(
  fakes: FakePlatform,
  accountName: string,
  settings: Settings,
  previousSettings?: Settings,
): void {
  const isDenied = settings.permissions === 'denied';
  document.body.style.setProperty('--font-scale', settings.fontScale);
  fakes.calendar.result = isDenied ? 'permissionDenied' : 'added';
  fakes.notifications.permission = settings.permissions;
  fakes.purchases.isReachable = settings.network === 'online';
  if (settings.tier !== previousSettings?.tier) fakes.purchases.setTier(settings.tier);
  fakes.device.setState({
    colorScheme: settings.appearance,
    fontScale: Number(settings.fontScale),
    isOnline: settings.network === 'online',
    isReduceMotionEnabled: matchMedia('(prefers-reduced-motion)').matches,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: settings.clock === '24-hour',
  });
  applyCloudSettings(fakes, accountName, settings);
}
