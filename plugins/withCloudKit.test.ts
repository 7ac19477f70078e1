import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';

import { addInvitationMethods } from './withCloudKit';

const archivePath = join(dirname(require.resolve('expo/package.json')), 'template.tgz');
const template = execFileSync(
  'tar',
  ['-xzOf', archivePath, 'package/ios/HelloWorld/SceneDelegate.swift'],
  { encoding: 'utf8' },
);

test('buffers a cold-launch invitation before React Native starts', () => {
  expect(addInvitationMethods(template)).toMatch(
    /class SceneDelegate[^}]*ReceivedInvitations\.add\(metadata\)\s+}\s+super\.scene\(/,
  );
});

test('buffers an invitation that arrives while the app is running', () => {
  expect(addInvitationMethods(template)).toMatch(
    /userDidAcceptCloudKitShareWith [^}]*ReceivedInvitations\.add\(cloudKitShareMetadata\)/,
  );
});

test('is idempotent', () => {
  const source = addInvitationMethods(template);

  expect(addInvitationMethods(source)).toBe(source);
});

test('throws when the extension point is missing', () => {
  expect(() => addInvitationMethods('class SceneDelegate {}')).toThrow('lacks the marker');
});
