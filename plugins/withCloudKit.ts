import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  IOSConfig,
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

interface CloudKitOptions {
  containerIdentifier: string;
  /** When absent, code signing selects the environment. */
  containerEnvironment?: string;
}

const EXTENSION_POINT = '  // Extension point for config plugins.\n';

// Expo's generated module provider imports pods as `internal`, and one target cannot mix levels.
const IMPORTS = 'internal import BinderCloud\nimport CloudKit\n';

// Only the superclass declares UIWindowSceneDelegate, so the second method names its selector.
const INVITATION_METHODS = `
  override func scene(
    _ scene: UIScene,
    willConnectTo session: UISceneSession,
    options connectionOptions: UIScene.ConnectionOptions
  ) {
    if let metadata = connectionOptions.cloudKitShareMetadata {
      ReceivedInvitations.add(metadata)
    }
    super.scene(scene, willConnectTo: session, options: connectionOptions)
  }

  @objc(windowScene:userDidAcceptCloudKitShareWithMetadata:)
  func windowScene(
    _ windowScene: UIWindowScene,
    userDidAcceptCloudKitShareWith cloudKitShareMetadata: CKShare.Metadata
  ) {
    ReceivedInvitations.add(cloudKitShareMetadata)
  }
`;

/** Adds the cold-launch and running-app invitation callbacks to SceneDelegate.swift. */
export function addInvitationMethods(source: string): string {
  if (source.includes(INVITATION_METHODS)) return source;
  if (!source.includes(EXTENSION_POINT)) {
    throw new Error(`SceneDelegate.swift lacks the marker "${EXTENSION_POINT.trim()}"`);
  }
  return IMPORTS + source.replace(EXTENSION_POINT, EXTENSION_POINT + INVITATION_METHODS);
}

const withInvitationMethods: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const sourceRoot = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot);
      const filePath = join(sourceRoot, 'SceneDelegate.swift');
      await writeFile(filePath, addInvitationMethods(await readFile(filePath, 'utf8')));
      return modConfig;
    },
  ]);

const withCloudKit: ConfigPlugin<CloudKitOptions> = (config, options) => {
  const { containerIdentifier, containerEnvironment } = options;
  config = withEntitlementsPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      'com.apple.developer.icloud-container-identifiers': [containerIdentifier],
      'com.apple.developer.icloud-services': ['CloudKit'],
      // Without this value, adding a one-time URL participant terminates the app.
      'com.apple.developer.icloud-extended-share-access': ['InProcessOneTimeLinks'],
      ...(containerEnvironment && {
        'com.apple.developer.icloud-container-environment': containerEnvironment,
      }),
    });
    return modConfig;
  });
  config = withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      BinderCloudContainerIdentifier: containerIdentifier,
      CKSharingSupported: true,
    });
    return modConfig;
  });
  return withInvitationMethods(config);
};

export default withCloudKit;
