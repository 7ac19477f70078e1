import { reaction } from 'mobx';
import type { Root } from 'react-dom/client';
import { View } from 'react-native';
import initSqlJs from 'sql.js';

import { App } from '../../src/App';
import type { PlatformServices } from '../../src/platform';
import type { FakePlatform } from '../../test/fakes/createFakePlatform';
import { FakeDialogHost } from '../../test/fakes/FakeDialogs';
import { SAMPLE_MEMBER_ACCOUNT_NAME } from '../sample/shareSampleBinder';
import { applySettings } from './applySettings';
import { createBrowserFakes } from './createBrowserFakes';
import { connectStorage } from './deviceStorage';
import { installMemberSample, installOwnerSample } from './installSample';
import { consumeLaunchParameters } from './launchParameters';
import { loadFonts } from './loadFonts';
import { connectSharedCloud, openPageCloud } from './previewCloud';
import { SERVER_URL } from './serverRequest';
import type { Settings } from './settings';
import { createBrowserImages, createBrowserPickers } from './standIns/browserMedia';
import { createBrowserOutput } from './standIns/browserOutput';
import { createBrowserViews } from './standIns/browserViews';

const TOAST_DURATION_MS = 5000;
const MEMBER_NAME = 'David';

/** The settings that writing and sharing the sample binder require. */
const SAMPLE_SETTINGS = {
  account: 'available',
  cloudSaves: 'accepted',
  network: 'online',
  tier: 'family',
} as const;

function hideToastsAfterDelay({ toasts }: FakePlatform): void {
  reaction(
    () => toasts.visibleToast.get(),
    (request) =>
      setTimeout(() => toasts.visibleToast.get() === request && toasts.hide(), TOAST_DURATION_MS),
  );
}

/** The workbench and the screenshot script post the settings that change. */
function subscribeToSettings(listener: (changes: Partial<Settings>) => void): void {
  addEventListener('message', (event: MessageEvent<{ settings?: Partial<Settings> }>) => {
    if (event.origin === location.origin && event.data.settings) listener(event.data.settings);
  });
}

export async function launchDevice(
  root: Root,
  deviceName: string,
  initialSettings: Settings,
): Promise<void> {
  const [sqlJs] = await Promise.all([
    initSqlJs({ locateFile: (fileName) => `${SERVER_URL}/sql/${fileName}` }),
    loadFonts(),
  ]);
  const { scenario, cloudId, memberRole } = consumeLaunchParameters();
  const userName = memberRole === null ? deviceName : MEMBER_NAME;
  const storageName = [deviceName, cloudId, memberRole].filter(Boolean).join('-');
  const shouldErase = scenario !== null;
  const transport = cloudId
    ? connectSharedCloud(cloudId)
    : await openPageCloud(storageName, shouldErase);

  let settings = initialSettings;
  const fakes = createBrowserFakes(sqlJs, transport);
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

  await connectStorage(storageName, fakes.files, shouldErase);
  fakes.device.onStateChange(() => {
    document.documentElement.style.colorScheme = fakes.device.getState().colorScheme;
  });

  if (scenario !== 'fresh' && fakes.files.contents.size === 0) {
    const sampleSettings = { ...settings, ...SAMPLE_SETTINGS };
    applySettings(fakes, accountName, sampleSettings);
    if (memberRole !== null) {
      const ownerFakes = createBrowserFakes(sqlJs, transport);
      applySettings(ownerFakes, ownerAccountName, sampleSettings);
      await installOwnerSample(ownerFakes, transport, memberRole, scenario);
    }
    if (userName === MEMBER_NAME) await installMemberSample(platform);
    else await installOwnerSample(platform, transport, 'editor', scenario);
  }

  applySettings(fakes, accountName, settings);
  subscribeToSettings((changes) => {
    const previousSettings = settings;
    settings = { ...settings, ...changes };
    applySettings(fakes, accountName, settings, previousSettings);
  });
  hideToastsAfterDelay(fakes);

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
