import type { ExpoConfig } from 'expo/config';

import publisher from './publisher.json';

const CALENDAR_PERMISSION = 'Adds the appointments you choose to your calendar.';

const FONT_PATHS = [
  'figtree/400Regular/Figtree_400Regular.ttf',
  'figtree/600SemiBold/Figtree_600SemiBold.ttf',
  'figtree/700Bold/Figtree_700Bold.ttf',
  'source-serif-4/600SemiBold/SourceSerif4_600SemiBold.ttf',
].map((path) => `./node_modules/@expo-google-fonts/${path}`);

/** The required-reason APIs that React Native, SQLite and the file modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Caregiver Family Binder',
  slug: 'caregiver-family-binder',
  version: publisher.version,
  platforms: ['ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: publisher.bundleIdentifier,
    deploymentTarget: '18.0',
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    // No data-protection entitlement: the default class keeps files readable after the first
    // unlock, so a push can finish after the user locks the device.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleDisplayName: 'Family Binder',
      LSApplicationQueriesSchemes: ['tel'],
      NSCameraUsageDescription: 'Scans documents and takes a photo for the binder.',
      NSPhotoLibraryUsageDescription: 'Adds the photos you choose to the binder.',
      PHPhotoLibraryPreventAutomaticLimitedAccessAlert: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  plugins: [
    [
      './plugins/withCloudKit.ts',
      {
        containerIdentifier: publisher.iCloudContainerIdentifier,
        containerEnvironment: process.env.ICLOUD_CONTAINER_ENVIRONMENT as string | undefined,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: CALENDAR_PERMISSION,
        calendarPermission: CALENDAR_PERMISSION,
        remindersPermission: false,
      },
    ],
    // The contact picker never prompts, but App Store Connect requires a string for the linked API.
    ['expo-contacts', { contactsPermission: 'Copies the contact you choose into the binder.' }],
    ['expo-font', { fonts: FONT_PATHS }],
    'expo-iap',
    ['expo-notifications', { enableBackgroundRemoteNotifications: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F6F3EE',
        dark: { image: './assets/splash.png', backgroundColor: '#111615' },
      },
    ],
  ],
};

export default config;
