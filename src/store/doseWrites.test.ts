import {
  createMedicationFixture,
  getDose,
  getQuantity,
  receiveCheckOffByDavid,
  recordDoseAt,
  setNow,
  TODAY,
  VARIABLE_SCHEDULE,
} from '../../test/support/doseFixtures';
import { createStep } from '../../test/support/recordFixtures';
import { parseInstant, setRole } from '../../test/support/storeFixtures';
import { listMedicationHistory } from './doseHistory';
import { correctDose, recordAsNeededDose, recordDoses, undoDose } from './doseWrites';

function listHistoryEvents({ binderStore, medication, clock }, limit = 40) {
  return listMedicationHistory(binderStore, medication, clock.getNow(), limit).filter(
    ({ kind }) => kind === 'dose',
  );
}

describe('a repeated check-off', () => {
  function createRepeatedDoseFixture() {
    const fixture = createMedicationFixture({ quantity: 10 });
    const dose = getDose(fixture);
    [1, 2, 3].forEach(() => recordDoses(fixture.binderStore, [dose]));
    return fixture;
  }

  test('stores one event', () => {
    expect(createRepeatedDoseFixture().binderStore.countRecords('doseEvent')).toBe(1);
  });

  test('subtracts its quantity once', () => {
    expect(getQuantity(createRepeatedDoseFixture())).toBe(9);
  });
});

test('a check-off after that of another member is kept as a duplicate', () => {
  const fixture = createMedicationFixture();
  const undoneEvent = recordDoseAt(fixture);
  undoDose(fixture.binderStore, undoneEvent.id);
  const davidEvent = receiveCheckOffByDavid(fixture.binderStore, undoneEvent);

  const result = recordDoses(fixture.binderStore, [getDose(fixture)]);

  expect(result.value).toEqual([{ kind: 'alreadyGiven', doseEvent: davidEvent }]);
  expect(
    listHistoryEvents(fixture)
      .map(({ isDuplicate }) => isDuplicate)
      .sort(),
  ).toEqual([false, true]);
});

test('a check-off after a skip replaces the skip', () => {
  const fixture = createMedicationFixture();
  const skip = recordDoseAt(fixture, `${TODAY} 08:00`, { status: 'skipped' });

  recordDoseAt(fixture);

  expect(getDose(fixture).outcome).toMatchObject({ status: 'given', replacesEventId: skip.id });
});

test('a viewer cannot record a dose', () => {
  const fixture = createMedicationFixture();
  setRole(fixture.binderStore, 'viewer');

  expect(recordDoses(fixture.binderStore, [getDose(fixture)])).toEqual({ kind: 'forbidden' });
});

test('a variable dose without an amount is rejected', () => {
  const fixture = createMedicationFixture({ schedule: VARIABLE_SCHEDULE });

  expect(recordDoses(fixture.binderStore, [getDose(fixture)])).toEqual({
    kind: 'invalid',
    fieldNames: ['quantityThousandths'],
  });
});

test('recordDoses stores nothing when one dose is rejected', () => {
  const fixture = createMedicationFixture();
  const variableDose = { ...getDose(fixture), time: '09:00', quantityThousandths: null };

  recordDoses(fixture.binderStore, [getDose(fixture), variableDose]);

  expect(fixture.binderStore.countRecords('doseEvent')).toBe(0);
});

describe('an as-needed dose', () => {
  function recordAsNeededDoseAt(dateTime) {
    const fixture = createMedicationFixture({ schedule: [createStep({ kind: 'asNeeded' })] });
    const details = { givenAt: parseInstant(dateTime) };
    return {
      ...fixture,
      result: recordAsNeededDose(fixture.binderStore, fixture.medication, details),
    };
  }

  test('entered for last night is stored under yesterday', () => {
    expect(recordAsNeededDoseAt('2027-01-11 23:30').result.value.doseDate).toBe('2027-01-11');
  });

  test('entered for tomorrow is rejected', () => {
    expect(recordAsNeededDoseAt('2027-01-13 08:00').result).toEqual({
      kind: 'invalid',
      fieldNames: ['givenAt'],
    });
  });

  test('moves to the date of its corrected time', () => {
    const { binderStore, result } = recordAsNeededDoseAt(`${TODAY} 08:00`);

    const corrected = correctDose(binderStore, result.value.id, {
      givenAt: parseInstant('2027-01-11 22:00'),
    });

    expect(corrected.value.doseDate).toBe('2027-01-11');
  });
});

test('correcting a removed event is rejected', () => {
  const fixture = createMedicationFixture();
  const event = recordDoseAt(fixture);
  undoDose(fixture.binderStore, event.id);

  expect(correctDose(fixture.binderStore, event.id, { note: 'Late' })).toEqual({
    kind: 'notFound',
  });
});

describe('the history', () => {
  test.each([
    ['09:51', 0],
    ['09:52', 1],
  ])('after a 09:41 check-off is removed at %s has %d events', (time, expectedCount) => {
    const fixture = createMedicationFixture();
    const event = recordDoseAt(fixture);
    setNow(fixture, `${TODAY} ${time}`);

    undoDose(fixture.binderStore, event.id);

    expect(listHistoryEvents(fixture)).toHaveLength(expectedCount);
  });

  test('fills a page that starts with undone check-offs', () => {
    const fixture = createMedicationFixture();
    const olderEvent = recordDoseAt(fixture, '2027-01-11 08:00');
    setNow(fixture, `${TODAY} 09:45`);
    [1, 2, 3].forEach(() => undoDose(fixture.binderStore, recordDoseAt(fixture).id));

    expect(listHistoryEvents(fixture, 1).map(({ id }) => id)).toEqual([olderEvent.id]);
  });
});
