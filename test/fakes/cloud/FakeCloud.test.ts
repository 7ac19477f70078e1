import { FakeClock } from '../FakeClock';
import { FakeDevice } from '../FakeDevice';
import { FakeFiles } from '../FakeFiles';
import { FakeCloud } from './FakeCloud';
import { FakeCloudServer } from './FakeCloudServer';

const ZONE = { scope: 'private', ownerName: '_anna', zoneName: 'zone' };
const SHARED_ZONE = { ...ZONE, scope: 'shared' };

function connectAccount(server, accountName) {
  const cloud = new FakeCloud(server, new FakeDevice(), new FakeFiles());
  cloud.accountName = accountName;
  return cloud;
}

function createInput(recordName, overrides = {}) {
  return { recordName, payload: 'a', systemFields: null, asset: { kind: 'keep' }, ...overrides };
}

async function saveRecord(cloud, overrides = {}, zone = ZONE) {
  return (await cloud.saveRecords(zone, [createInput('record', overrides)])).value[0].result;
}

async function createZoneFixture() {
  const server = new FakeCloudServer(new FakeClock(1000));
  const owner = connectAccount(server, '_anna');
  await owner.createZone(ZONE);
  return { server, owner };
}

async function createShareFixture(permission = 'readWrite') {
  const { server, owner } = await createZoneFixture();
  await owner.createShare(ZONE);
  const participant = (await owner.addParticipant(ZONE, permission)).value;
  const member = connectAccount(server, '_david');
  await member.acceptInvitationUrl(participant.invitationUrl);
  return { server, owner, member, ...participant };
}

test.each([
  ['createZone', (cloud) => cloud.createZone(ZONE)],
  ['deleteZone', (cloud) => cloud.deleteZone(ZONE)],
  ['saveRecords', (cloud) => cloud.saveRecords(ZONE, [createInput('record')])],
  ['fetchZoneChanges', (cloud) => cloud.fetchZoneChanges(ZONE, null)],
])('fails %s for another account’s private zone', async (_method, sendRequest) => {
  const { server } = await createZoneFixture();

  const result = await sendRequest(connectAccount(server, '_david'));

  expect(result).toEqual({ kind: 'failure', error: { code: 'notAuthenticated' } });
});

describe('saving', () => {
  test('updates a record whose tag is current', async () => {
    const { owner } = await createZoneFixture();
    const first = (await saveRecord(owner)).value;

    const second = (await saveRecord(owner, { systemFields: first.systemFields })).value;

    expect(second.changeTag).not.toBe(first.changeTag);
    expect(second.createdAt).toBe(first.createdAt);
  });

  test.each([null, 'stale'])('refuses tag %s for an existing record', async (systemFields) => {
    const { owner } = await createZoneFixture();
    const serverRecord = (await saveRecord(owner)).value;

    const { error } = await saveRecord(owner, { systemFields });

    expect(error).toEqual({ code: 'serverRecordChanged', serverRecord });
  });

  test.each([
    ['unknownItem', { systemFields: 'stale' }],
    ['limitExceeded', { payload: 'a'.repeat(1_000_001) }],
    ['invalidArguments', { recordName: '_reserved' }],
    ['assetFileNotFound', { asset: { kind: 'upload', fileUri: 'file:///absent.jpg' } }],
  ])('fails an item with %s', async (code, overrides) => {
    const { owner } = await createZoneFixture();

    expect((await saveRecord(owner, overrides)).error.code).toBe(code);
  });

  test('refuses more than 400 items', async () => {
    const { owner } = await createZoneFixture();
    const inputs = Array.from({ length: 401 }, (_, index) => createInput(`record${index}`));

    expect((await owner.saveRecords(ZONE, inputs)).error.code).toBe('limitExceeded');
  });

  test('counts a participant’s save against the owner’s storage', async () => {
    const { server, member } = await createShareFixture();
    server.fullAccountNames.add('_anna');

    expect((await saveRecord(member, {}, SHARED_ZONE)).error.code).toBe('quotaExceeded');
  });

  test('can apply a save and lose its response', async () => {
    const { owner } = await createZoneFixture();
    owner.failNextRequest('saveRecords', { code: 'serverResponseLost' }, { isCommitted: true });

    await owner.saveRecords(ZONE, [createInput('record')]);

    expect((await saveRecord(owner)).error.code).toBe('serverRecordChanged');
  });
});

describe('fetching changes', () => {
  test('returns a device’s own saves once, in their current state', async () => {
    const { owner } = await createZoneFixture();
    const { systemFields } = (await saveRecord(owner)).value;
    await saveRecord(owner, { systemFields, payload: 'b' });

    const { records } = (await owner.fetchZoneChanges(ZONE, null)).value;

    expect(records.map(({ result }) => result.value.payload)).toEqual(['b']);
  });

  test('continues from the token of the previous page', async () => {
    const { server, owner } = await createZoneFixture();
    server.behavior.pageSize = 1;
    await owner.saveRecords(ZONE, [createInput('first'), createInput('second')]);

    const firstPage = (await owner.fetchZoneChanges(ZONE, null)).value;
    const secondPage = (await owner.fetchZoneChanges(ZONE, firstPage.token)).value;

    expect([firstPage, secondPage]).toMatchObject([
      { hasMore: true, records: [{ recordName: 'first' }] },
      { hasMore: false, records: [{ recordName: 'second' }] },
    ]);
  });

  test('refuses an expired token', async () => {
    const { server, owner } = await createZoneFixture();
    const { token } = (await owner.fetchZoneChanges(ZONE, null)).value;
    server.expireTokens();

    expect((await owner.fetchZoneChanges(ZONE, token)).error.code).toBe('changeTokenExpired');
  });

  test('omits deleted zones when there is no token', async () => {
    const { owner } = await createZoneFixture();
    await owner.deleteZone(ZONE);

    expect((await owner.fetchDatabaseChanges('private', null)).value.deletedZones).toEqual([]);
  });

  test.each([
    ['purged', { code: 'userDeletedZone' }],
    ['encryptedDataReset', { code: 'zoneNotFound', isEncryptedDataReset: true }],
  ])('reports a zone that was lost with reason %s', async (reason, error) => {
    const { server, owner } = await createZoneFixture();
    server.deleteZone(server.zones.get('_anna/zone'), reason);

    expect((await owner.fetchZoneChanges(ZONE, null)).error).toEqual(error);
  });
});

describe('sharing', () => {
  test('refuses a read-only participant’s save', async () => {
    const { member } = await createShareFixture('readOnly');

    expect((await saveRecord(member, {}, SHARED_ZONE)).error.code).toBe('permissionFailure');
  });

  test('admits only the first account that opens a link', async () => {
    const { server, invitationUrl } = await createShareFixture();

    const result = await connectAccount(server, '_eve').acceptInvitationUrl(invitationUrl);

    expect(result.error.code).toBe('permissionFailure');
  });

  test('reports a removal as a zone deletion', async () => {
    const { owner, member, participantId } = await createShareFixture();
    const { token } = (await member.fetchDatabaseChanges('shared', null)).value;

    await owner.removeParticipant(ZONE, participantId);

    expect((await member.fetchDatabaseChanges('shared', token)).value.deletedZones).toEqual([
      { zone: SHARED_ZONE, reason: 'deleted' },
    ]);
  });

  test('returns a participant who leaves to pending', async () => {
    const { owner, member } = await createShareFixture();

    await member.leaveShare(SHARED_ZONE);

    expect((await owner.fetchShare(ZONE)).value.participants[1].status).toBe('pending');
  });

  test('hides other participants from a participant', async () => {
    const { owner, member } = await createShareFixture();
    await owner.addParticipant(ZONE, 'readOnly');

    expect((await member.fetchShare(SHARED_ZONE)).value.participants).toHaveLength(2);
  });

  test('pushes a change to subscribers other than the device that made it', async () => {
    const { owner, member } = await createShareFixture();
    await Promise.all([owner.saveSubscription('private'), member.saveSubscription('shared')]);
    const notifiedNames = [];
    [owner, member].forEach((cloud) => cloud.onEvent(() => notifiedNames.push(cloud.accountName)));

    await saveRecord(owner);

    expect(notifiedNames).toEqual(['_david']);
  });
});
