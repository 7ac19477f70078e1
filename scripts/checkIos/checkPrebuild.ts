import assert from 'node:assert/strict';
import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import plist from '@expo/plist';

import publisher from '../../publisher.json';
import { FONTS } from '../../src/ui/tokens';
import { PROJECT_DIRECTORY, runCommand } from './project';
import { checkSwiftSyntax } from './swiftSyntax';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'publisher.json'];

const EXPECTED_PERMISSION_KEYS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function readPlist(path: string): Record<string, unknown> {
  return { ...(plist.parse(readFileSync(path, 'utf8')) as Record<string, unknown>) };
}

function checkEntitlements(sourceDirectory: string): void {
  const path = join(sourceDirectory, `${basename(sourceDirectory)}.entitlements`);
  const { 'com.apple.developer.icloud-container-environment': _, ...entitlements } =
    readPlist(path);
  assert.deepEqual(entitlements, {
    'aps-environment': 'development',
    'com.apple.developer.icloud-container-identifiers': [publisher.iCloudContainerIdentifier],
    'com.apple.developer.icloud-extended-share-access': ['InProcessOneTimeLinks'],
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
}

function checkInfoPlist(sourceDirectory: string): void {
  const info = readPlist(join(sourceDirectory, 'Info.plist'));
  const expectedValues = {
    BinderCloudContainerIdentifier: publisher.iCloudContainerIdentifier,
    CKSharingSupported: true,
    LSApplicationQueriesSchemes: ['tel'],
    UIBackgroundModes: ['remote-notification'],
    UIUserInterfaceStyle: 'Automatic',
    UIViewControllerBasedStatusBarAppearance: true,
  };
  for (const [key, expectedValue] of Object.entries(expectedValues)) {
    assert.deepEqual({ [key]: info[key] }, { [key]: expectedValue });
  }
  assert.doesNotMatch(String(info.UISupportedInterfaceOrientations), /Landscape/);
  const permissionKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissionKeys.sort(), EXPECTED_PERMISSION_KEYS);
  checkFonts(info.UIAppFonts as string[]);
}

/** A font's name table stores its PostScript name as big-endian UTF-16. */
function checkFonts(fileNames: string[]): void {
  const fonts = fileNames
    .flatMap((name) => globSync(`${PROJECT_DIRECTORY}/node_modules/@expo-google-fonts/*/*/${name}`))
    .map((path) => readFileSync(path));
  for (const postScriptName of Object.values(FONTS)) {
    const encodedName = Buffer.from(postScriptName, 'utf16le').swap16();
    const isEmbedded = fonts.some((font) => font.includes(encodedName));
    assert.ok(isEmbedded, `No file in UIAppFonts has the PostScript name ${postScriptName}`);
  }
}

function checkXcodeProject(sourceDirectory: string): void {
  const project = readFileSync(`${sourceDirectory}.xcodeproj/project.pbxproj`, 'utf8');
  assert.match(project, /IPHONEOS_DEPLOYMENT_TARGET = "?18\.0"?;/);
  assert.doesNotMatch(project, /TARGETED_DEVICE_FAMILY = "?1,2/);
  assert.match(project, /PrivacyInfo\.xcprivacy in Resources/);
  const podProperties = readFileSync(join(sourceDirectory, '../Podfile.properties.json'), 'utf8');
  assert.match(podProperties, /"ios\.deploymentTarget": "18\.0"/);
  const manifest = readPlist(join(sourceDirectory, 'PrivacyInfo.xcprivacy'));
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
}

/** Generates the Xcode project from a copy of its inputs, so an existing ios/ is never touched. */
export async function checkPrebuild(outputDirectory: string): Promise<string> {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, name), join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), join(outputDirectory, 'node_modules'));
  await runCommand('expo', ['prebuild', '--platform', 'ios', '--no-install'], outputDirectory);

  const [sceneDelegatePath] = globSync(`${outputDirectory}/ios/*/SceneDelegate.swift`);
  assert.ok(sceneDelegatePath, 'Prebuild generated no SceneDelegate.swift');
  const sceneDelegate = readFileSync(sceneDelegatePath, 'utf8');
  await checkSwiftSyntax(sceneDelegate, 'SceneDelegate.swift');
  assert.match(sceneDelegate, /connectionOptions\.cloudKitShareMetadata/);
  assert.match(sceneDelegate, /@objc\(windowScene:userDidAcceptCloudKitShareWithMetadata:\)/);

  const sourceDirectory = dirname(sceneDelegatePath);
  checkEntitlements(sourceDirectory);
  checkInfoPlist(sourceDirectory);
  checkXcodeProject(sourceDirectory);
  return 'Prebuild has the expected entitlements, Info.plist, fonts and scene delegate';
}
