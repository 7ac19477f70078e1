import { addRecord, createStep, updateRecord } from '../../test/support/recordFixtures';
import { addBinder, parseInstant, setRole } from '../../test/support/storeFixtures';
import { createDeviceWithBinder } from '../../test/support/testDevice';
import { BINDER_RECORD_ID } from '../domain/records/binder';
import { Store } from '../store/Store';
import { ReminderService } from './ReminderService';
import { SHOWS_MEDICATION_NAMES_KEY, updateReminderSettings } from './reminderSettings';

const DOSE_INSTANT = parseInstant('2027-01-12 08:00');

const flushTasks = () => new Promise((resolve) => setImmediate(resolve));

/** Apixaban and Metformin are both due at 08:00, five minutes from now. */
async function createFixture() {
  const device = await createDeviceWithBinder({ now: '2027-01-12 07:55' });
  const { platform, services, store, binderStore } = device;
  const { notifications } = platform;
  const medications = ['Apixaban', 'Metformin'].map((name) =>
    addRecord(binderStore, 'medication', { name }),
  );
  notifications.permission = 'granted';
  services.device.start();
  const stopReminders = services.reminders.start(store);
  await flushTasks();
  const listRequests = async () => {
    await flushTasks();
    return [...notifications.scheduledRequests.values()].sort(
      (first, second) => first.firesAt - second.firesAt,
    );
  };
  const recordDose = (medication) =>
    addRecord(binderStore, 'doseEvent', { medicationId: medication.id });
  return { ...device, notifications, medications, stopReminders, listRequests, recordDose };
}

describe('pending requests', () => {
  test('covers the other medication when one of two is recorded early', async () => {
    const { services, medications, listRequests, recordDose } = await createFixture();
    services.preferences.set(SHOWS_MEDICATION_NAMES_KEY, true);

    recordDose(medications[0]);

    const [request] = await listRequests();
    expect(request).toMatchObject({
      firesAt: DOSE_INSTANT,
      body: expect.stringMatching(/^Metformin 5\smg scheduled/),
    });
  });

  test('has no request for a time whose doses are all recorded', async () => {
    const { medications, listRequests, recordDose } = await createFixture();

    medications.forEach(recordDose);

    expect((await listRequests())[0].firesAt).toBe(parseInstant('2027-01-13 08:00'));
  });

  test('has one request for each time after three launches', async () => {
    const { platform, services, store, listRequests } = await createFixture();

    new ReminderService(platform, services.preferences, services.device).start(store);
    new ReminderService(platform, services.preferences, services.device).start(store);

    const instants = (await listRequests()).map(({ firesAt }) => firesAt);
    expect(instants).toHaveLength(60);
    expect(new Set(instants).size).toBe(60);
  });

  test('schedules only the request that changed', async () => {
    const { notifications, medications, recordDose } = await createFixture();
    const schedule = jest.spyOn(notifications, 'schedule');

    recordDose(medications[0]);
    await flushTasks();

    expect(schedule.mock.calls.map(([{ firesAt }]) => firesAt)).toEqual([DOSE_INSTANT]);
  });

  test('plans once, after the writes have returned', async () => {
    const { notifications, medications, recordDose } = await createFixture();
    const listScheduledIds = jest.spyOn(notifications, 'listScheduledIds');

    medications.forEach(recordDose);

    expect(listScheduledIds).not.toHaveBeenCalled();
    await flushTasks();
    expect(listScheduledIds).toHaveBeenCalledTimes(1);
  });

  test('has only unnamed 9:00 refill reminders when dose reminders are off', async () => {
    const { binderStore, medications, listRequests } = await createFixture();
    addRecord(binderStore, 'inventoryAdjustment', {
      medicationId: medications[0].id,
      quantityThousandths: 5000,
    });

    updateReminderSettings(binderStore, { hasDoseReminders: false });

    const requests = await listRequests();
    expect(requests[0]).toMatchObject({
      firesAt: parseInstant('2027-01-12 09:00'),
      body: '1 medication is running low.',
    });
    expect(requests.filter(({ data }) => data.kind === 'dose')).toEqual([]);
  });

  test('starts refill reminders on the day that the forecast reaches the threshold', async () => {
    const { binderStore, medications, listRequests } = await createFixture();

    addRecord(binderStore, 'inventoryAdjustment', {
      medicationId: medications[0].id,
      quantityThousandths: 10_000,
    });

    const request = (await listRequests()).find(({ data }) => data.kind === 'refill');
    expect(request.firesAt).toBe(parseInstant('2027-01-15 09:00'));
  });

  test('has a refill reminder for an as-needed medication with three doses left', async () => {
    const { binderStore, listRequests } = await createFixture();
    const { id } = addRecord(binderStore, 'medication', {
      schedule: [createStep({ kind: 'asNeeded' })],
    });

    addRecord(binderStore, 'inventoryAdjustment', { medicationId: id, quantityThousandths: 3000 });

    expect((await listRequests())[1].data).toMatchObject({ kind: 'refill', medicationId: id });
  });

  test('shares the 60 requests between binders', async () => {
    const { store, listRequests } = await createFixture();

    addRecord(addBinder(store, { name: 'Dad' }), 'medication');

    const requests = await listRequests();
    expect(requests).toHaveLength(60);
    expect(requests.filter(({ title }) => title.includes('Dad'))).toHaveLength(29);
  });

  test('extends the plan as time passes', async () => {
    const { platform, listRequests } = await createFixture();

    platform.clock.setNow(parseInstant('2027-01-22 07:00'));

    expect((await listRequests()).at(-1).firesAt).toBe(parseInstant('2027-03-22 08:00'));
  });

  test.each([
    [
      'is archived',
      (binderStore) =>
        updateRecord(binderStore, 'binder', BINDER_RECORD_ID, { archivedAt: DOSE_INSTANT }),
    ],
    ['is removed', (binderStore) => binderStore.store.removeBinder(binderStore)],
    ['enters an away period', (binderStore) => addRecord(binderStore, 'awayPeriod')],
    ['belongs to a member who has not been asked', (binderStore) => setRole(binderStore, 'editor')],
  ])('has no request when the binder %s', async (_description, changeBinder) => {
    const { binderStore, listRequests } = await createFixture();

    await changeBinder(binderStore);

    expect(await listRequests()).toEqual([]);
  });

  test('cancels the requests of the previous account', async () => {
    const { platform, services, stopReminders, listRequests } = await createFixture();
    stopReminders();

    services.reminders.start(
      new Store({ platform, accountName: '_other', deviceId: 'device', getOwnTier: () => 'free' }),
    );

    expect(await listRequests()).toEqual([]);
  });
});

describe('delivered reminders', () => {
  async function createDeliveredFixture() {
    const fixture = await createFixture();
    fixture.platform.clock.setNow(parseInstant('2027-01-12 08:10'));
    await flushTasks();
    return fixture;
  }

  test('stays while one of its doses is open', async () => {
    const { notifications, medications, recordDose } = await createDeliveredFixture();

    recordDose(medications[0]);
    await flushTasks();

    expect(notifications.deliveredRequests.size).toBe(1);
  });

  test('is dismissed once its doses are recorded', async () => {
    const { notifications, medications, recordDose } = await createDeliveredFixture();

    medications.forEach(recordDose);
    await flushTasks();

    expect(await notifications.listDelivered()).toEqual([]);
  });

  test('is dismissed when its binder is removed', async () => {
    const { notifications, store, binderStore } = await createDeliveredFixture();

    await store.removeBinder(binderStore);
    await flushTasks();

    expect(await notifications.listDelivered()).toEqual([]);
  });
});
