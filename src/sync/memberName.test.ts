import { updateRecord } from '../../test/support/recordFixtures';
import {
  createSharedBinderFixture,
  syncBothDevices,
} from '../../test/support/sharedBinderFixtures';

test('an editor’s new name reaches the owner', async () => {
  const fixture = await createSharedBinderFixture();
  const { binderStore, memberId } = fixture.memberDevice;
  updateRecord(binderStore, 'member', memberId, { displayName: 'Dave' });

  await syncBothDevices(fixture);

  expect(fixture.ownerDevice.binderStore.getMemberName(memberId)).toBe('Dave');
});

test.each([
  ['another member’s name', 'ownerDevice', { displayName: 'Annie' }],
  ['their own role', 'memberDevice', { displayName: 'Dave', role: 'owner' }],
])('an editor cannot change %s', async (_, deviceName, fields) => {
  const fixture = await createSharedBinderFixture();
  const { binderStore } = fixture.memberDevice;

  expect(() => updateRecord(binderStore, 'member', fixture[deviceName].memberId, fields)).toThrow(
    'forbidden',
  );
});
