import assert from 'node:assert/strict';

import { runCommand } from './project';

const EXPECTED_NATIVE_NAMES = [
  'BinderCloudModule',
  'RemoteChangeSubscriber',
  'PdfFooterModule',
  'PdfRasterizerModule',
  'QuickActionsModule',
  'QuickActionSubscriber',
  'ExpoIapModule',
  'ExpoSQLite',
];

const EXPECTED_PODSPEC_NAMES = [
  'RNDateTimePicker.podspec',
  'RNImageCropPicker.podspec',
  'react-native-blob-util.podspec',
  'react-native-pdf.podspec',
];

export async function checkAutolinking(): Promise<string> {
  const runAutolinking = (command: string, platform: string) =>
    runCommand('expo-modules-autolinking', [command, '--platform', platform, '--json']);
  const expoModules = await runAutolinking('resolve', 'apple');
  for (const nativeName of EXPECTED_NATIVE_NAMES) {
    assert.ok(expoModules.includes(`"${nativeName}"`), `${nativeName} is not autolinked`);
  }
  const communityModules = await runAutolinking('react-native-config', 'ios');
  for (const podspecName of EXPECTED_PODSPEC_NAMES) {
    assert.ok(communityModules.includes(podspecName), `${podspecName} is not autolinked`);
  }
  return 'The native modules are autolinked';
}
