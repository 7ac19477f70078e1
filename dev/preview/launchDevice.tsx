import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { loadAsync } from 'expo-font';
import { reaction } from 'mobx';
import type { Root } from 'react-dom/client';
import { View } from 'react-native';
import initSqlJs from 'sql.js';

import { App } from '../../src/App';
import type { PlatformServices } from '../../src/platform';
import { systemClock } from '../../src/platform/clock';
import { FONTS } from '../../src/ui/tokens';
import { createFakePlatform, type FakePlatform } from '../../test/fakes/createFakePlatform';
import { FakeDialogHost } from '../../test/fakes/FakeDialogs';
import { installSampleFamily } from '../sample/installSampleFamily';
import { connectStorage } from './deviceStorage';
import { readResponseBytes, requestServer, SERVER_URL } from './serverRequest';
import type { Settings } from './settings';
import { BrowserDatabases } from './standIns/BrowserDatabases';
import { createBrowserImages, createBrowserPickers } from './standIns/browserMedia';
import { createBrowserOutput } from './standIns/browserOutput';
import { createBrowserViews } from './standIns/browserViews';

const TOAST_DURATION_MS = 5000;

function applySettings(fakes: FakePlatform, settings: Settings, previousSettings?: Settings): void {
  const isDenied = settings.permissions === 'denied';
  document.body.style.setProperty('--font-scale', settings.fontScale);
  fakes.calendar.result = isDenied ? 'permissionDenied' : 'added';
  fakes.notifications.permission = settings.permissions;
  fakes.cloud.accountStatus = settings.account;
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
}

function hideToastsAfterDelay({ toasts }: FakePlatform): void {
  reaction(
    () => toasts.visibleToast.get(),
    (request) =>
      setTimeout(() => toasts.visibleToast.get() === request && toasts.hide(), TOAST_DURATION_MS),
  );
}

/** Reads the `data` parameter and removes it, so that a reload keeps the stored data. */
function takeDataScenario(): string | null {
  const url = new URL(location.href);
  const scenario = url.searchParams.get('data');
  url.searchParams.delete('data');
  history.replaceState(null, '', url);
  return scenario;
}

export async function launchDevice(
  root: Root,
  deviceName: string,
  initialSettings: Settings,
): Promise<void> {
  const [sqlJs] = await Promise.all([
    initSqlJs({ locateFile: (fileName) => `${SERVER_URL}/sql/${fileName}` }),
    loadAsync({
      [FONTS.regular]: Figtree_400Regular,
      [FONTS.semibold]: Figtree_600SemiBold,
      [FONTS.bold]: Figtree_700Bold,
      [FONTS.serif]: SourceSerif4_600SemiBold,
    }),
  ]);

  let settings = initialSettings;
  const fakes: FakePlatform = createFakePlatform({
    clock: systemClock,
    databases: new BrowserDatabases(sqlJs, () => fakes.files),
    generateId: () => crypto.randomUUID(),
  });
  const platform: PlatformServices = {
    ...fakes,
    ...createBrowserOutput(fakes),
    images: createBrowserImages(fakes.files),
    pickers: createBrowserPickers(fakes.files, () => settings.permissions === 'denied'),
    views: createBrowserViews(fakes),
  };

  const scenario = takeDataScenario();
  await connectStorage(deviceName, fakes.files, scenario !== null);
  fakes.device.onStateChange(() => {
    document.documentElement.style.colorScheme = fakes.device.getState().colorScheme;
  });
  if (scenario !== 'fresh' && fakes.files.contents.size === 0) {
    const sampleSettings: Settings = {
      ...settings,
      account: 'available',
      network: 'online',
      tier: 'family',
    };
    applySettings(fakes, sampleSettings);
    await installSampleFamily(platform, async (fileName) =>
      readResponseBytes(await requestServer(`/sample/${fileName}`)),
    );
  }

  applySettings(fakes, settings);
  hideToastsAfterDelay(fakes);
  addEventListener('message', ({ data, origin }: MessageEvent<{ settings?: Settings }>) => {
    if (origin !== location.origin || !data.settings) return;
    applySettings(fakes, data.settings, settings);
    settings = data.settings;
  });

  document.body.className = 'device';
  root.render(
    <View style={{ flex: 1 }}>
      <App platform={platform} />
      <FakeDialogHost dialogs={fakes.dialogs} />
      <div className="status-bar" aria-hidden>
        {deviceName}
      </div>
      <div className="home-indicator" />
    </View>,
  );
}
