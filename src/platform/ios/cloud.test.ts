import { createCloud } from './cloud';

const mockNative = { saveRecords: jest.fn(), fetchZoneChanges: jest.fn(), addListener: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockNative }));

const zone = { scope: 'private', ownerName: '_owner', zoneName: 'binder' };

test('passes the zone and a null token to the module', async () => {
  await createCloud().fetchZoneChanges(zone, null);

  expect(mockNative.fetchZoneChanges).toHaveBeenCalledWith(zone, null);
});

test('keeps null values of a result', async () => {
  mockNative.saveRecords.mockResolvedValue('{"kind":"success","value":[{"payload":null}]}');

  const result = await createCloud().saveRecords(zone, []);

  expect(result).toStrictEqual({ kind: 'success', value: [{ payload: null }] });
});

test('returns a bridge rejection as internalError', async () => {
  mockNative.saveRecords.mockRejectedValue(new Error('Cannot cast argument'));

  const result = await createCloud().saveRecords(zone, []);

  expect(result).toEqual({ kind: 'failure', error: { code: 'internalError' } });
});

test('reports the name of a native event', () => {
  const listener = jest.fn();
  createCloud().onEvent(listener);

  mockNative.addListener.mock.lastCall[1]({ event: 'remoteChange' });

  expect(listener).toHaveBeenCalledWith('remoteChange');
});
