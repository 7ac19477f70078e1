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
import { SAMPLE_MEMBER_ACCOUNT_NAME } from '../sample/shareSampleBinder';
import { applySettings } from './applySettings';
import { connectStorage } from './deviceStorage';
import { installMemberSample, installOwnerSample } from './installSample';
import { connectSharedCloud, openPageCloud } from './previewCloud';
import { SERVER_URL } from './serverRequest';
import type { Settings } from './settings';
import { BrowserDatabases } from './standIns/BrowserDatabases';
import { createBrowserImages, createBrowserPickers } from './standIns/browserMedia';
import { createBrowserOutput } from './standIns/browserOutput';
import { createBrowserViews } from './standIns/browserViews';

const TOAST_DURATION_MS = 5000;
const MEMBER_NAME = 'David';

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

/**
 * Besides `data` and the settings, the page's URL may hold:
 * - `cloud`: the ID of a cloud on the dev server. Without it, the page has a cloud of its own.
 * - `role`: `viewer` or `editor`, which opens the sample binder on David's device with that role.
 */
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

  const scenario = takeDataScenario();
  const parameters = new URLSearchParams(location.search);
  const cloudId = parameters.get('cloud');
  const role = parameters.get('role');
  const userName = role === null ? deviceName : MEMBER_NAME;
  const storageName = [deviceName, cloudId, role].filter(Boolean).join('-');
  const transport = cloudId
    ? connectSharedCloud(cloudId)
    : await openPageCloud(storageName, scenario !== null);
  // Lets a script that drives the page act as another account.
  Object.assign(globalThis, { sendCloudRequest: transport.sendRequest.bind(transport) });

  const createFakes = () => {
    const createdFakes: FakePlatform = createFakePlatform(
      {
        clock: systemClock,
        databases: new BrowserDatabases(sqlJs, () => createdFakes.files),
        generateId: () => crypto.randomUUID(),
      },
      transport,
    );
    return createdFakes;
  };
  let settings = initialSettings;
  const fakes = createFakes();
  const ownerAccountName = fakes.cloud.accountName;
  const accountName = userName === MEMBER_NAME ? SAMPLE_MEMBER_ACCOUNT_NAME : ownerAccountName;
  const platform: PlatformServices = {
    ...fakes,
    ...createBrowserOutput(fakes),
    images: createBrowserImages(fakes.files),
    pickers: createBrowserPickers(fakes.files, () => settings.permissions === 'denied'),
    views: createBrowserViews(fakes),
  };

  // Lets a script that drives the page deliver system events and cause failures.
  Object.assign(globalThis, { previewPlatform: platform });

  await connectStorage(storageName, fakes.files, scenario !== null);
  fakes.device.onStateChange(() => {
    document.documentElement.style.colorScheme = fakes.device.getState().colorScheme;
  });
  if (scenario !== 'fresh' && fakes.files.contents.size === 0) {
    const sampleSettings: Settings = {
      ...settings,
      account: 'available',
      cloudSaves: 'accepted',
      network: 'online',
      tier: 'family',
    };
    applySettings(fakes, accountName, sampleSettings);
    if (role !== null) {
      const ownerFakes = createFakes();
      applySettings(ownerFakes, ownerAccountName, sampleSettings);
      await installOwnerSample(
        ownerFakes,
        transport,
        role === 'viewer' ? 'viewer' : 'editor',
        scenario,
      );
    }
    if (userName === MEMBER_NAME) await installMemberSample(platform);
    else await installOwnerSample(platform, transport, 'editor', scenario);
  }

  applySettings(fakes, accountName, settings);
  hideToastsAfterDelay(fakes);
  addEventListener('message', ({ data, origin }: MessageEvent<{ settings?: Settings }>) => {
    if (origin !== location.origin || !data.settings) return;
    applySettings(fakes, accountName, data.settings, settings);
    settings = data.settings;
  });

  document.body.className = 'device';
  root.render(
    <View style={{ flex: 1 }}>
      <App platform={platform} />
      <FakeDialogHost dialogs={fakes.dialogs} />
      <div className="status-bar" aria-hidden>
        {userName}
      </div>
      <div className="home-indicator" />
    </View>,
  );
}
