import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';

import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { createCloudRoutes } from '../../dev/cloud/cloudRoutes';
import { HttpCloudTransport } from '../../dev/cloud/HttpCloudTransport';

const SERVER_URL = 'http://127.0.0.1:8082';
const ZONE = { scope: 'private', ownerName: '_anna', zoneName: 'zone' };

const mockServer = setupServer();
let journalDirectory;

function startRoutes() {
  const routes = createCloudRoutes(journalDirectory);
  mockServer.use(http.all(`${SERVER_URL}/*`, ({ request }) => routes.fetch(request)));
}

function createClient(cloudId = 'family') {
  const pushedNames = [];
  const pushChannel = { publish: (accountName) => pushedNames.push(accountName) };
  const transport = new HttpCloudTransport(`${SERVER_URL}/${cloudId}`, pushChannel);
  const sendRequest = (method, ...parameters) =>
    transport.sendRequest({ accountName: '_anna', method, parameters });
  return { pushedNames, sendRequest };
}

describe('the preview’s cloud over HTTP', () => {
  before(() => mockServer.listen({ onUnhandledRequest: 'error' }));
  beforeEach(() => {
    journalDirectory = mkdtempSync(join(tmpdir(), 'cloud-'));
    startRoutes();
  });
  afterEach(() => {
    mockServer.resetHandlers();
    rmSync(journalDirectory, { recursive: true });
  });
  after(() => mockServer.close());

  test('shows a change to another client of the same cloud', async () => {
    await createClient().sendRequest('createZone', ZONE);

    assert.deepEqual((await createClient().sendRequest('listZones', 'private')).value, [ZONE]);
  });

  test('separates clouds with different IDs', async () => {
    await createClient().sendRequest('createZone', ZONE);

    assert.deepEqual((await createClient('other').sendRequest('listZones', 'private')).value, []);
  });

  test('keeps a cloud over a restart of the server', async () => {
    await createClient().sendRequest('createZone', ZONE);

    startRoutes();

    assert.deepEqual((await createClient().sendRequest('listZones', 'private')).value, [ZONE]);
  });

  test('publishes the pushes that a request causes', async () => {
    const { pushedNames, sendRequest } = createClient();
    await sendRequest('saveSubscription', 'private');

    await sendRequest('createZone', ZONE);

    assert.deepEqual(pushedNames, ['_anna']);
  });

  for (const [code, createResponse] of [
    ['networkFailure', () => HttpResponse.error()],
    ['serviceUnavailable', () => new HttpResponse(null, { status: 503 })],
    ['serverResponseLost', () => HttpResponse.text('{"result":')],
  ]) {
    test(`reports an HTTP failure as ${code}`, async () => {
      mockServer.use(http.post(`${SERVER_URL}/*`, createResponse));

      assert.deepEqual((await createClient().sendRequest('listZones', 'private')).error, { code });
    });
  }
});
