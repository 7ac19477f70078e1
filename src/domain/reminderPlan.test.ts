import { createDoseTime, createStep } from '../../test/support/recordFixtures';
import { parseInstant, TIME_ZONE } from '../../test/support/storeFixtures';
import { planReminders } from './reminderPlan';
import { getLocalDateTime } from './time';

const OPTIONS = {
  afterMs: parseInstant('2027-01-11 07:00'),
  deviceTimeZone: TIME_ZONE,
  showsMedicationNames: false,
  uses24HourClock: false,
};

function createMedication(name, times = ['08:00'], laterSteps = []) {
  const doseTimes = times.map((time) => createDoseTime(time));
  return { id: name, name, schedule: [createStep({ doseTimes }), ...laterSteps] };
}

function createSource(overrides = {}) {
  return {
    binderId: 'mom',
    binderName: 'Mom',
    timeZone: TIME_ZONE,
    awayPeriods: [],
    doseMedications: [],
    isDoseRecorded: () => false,
    refillWarnings: [],
    ...overrides,
  };
}

function planOneBinder(sourceOverrides, optionOverrides = {}) {
  return planReminders([createSource(sourceOverrides)], { ...OPTIONS, ...optionOverrides });
}

function listTimes(reminders) {
  return reminders.map(({ firesAt }) =>
    Object.values(getLocalDateTime(firesAt, TIME_ZONE)).join(' '),
  );
}

describe('dose reminders', () => {
  const doseMedications = [createMedication('Apixaban')];

  test('plans 4 requests a day for 12 medications over 4 clock times', () => {
    const times = ['08:00', '12:00', '18:00', '22:00'];
    const medications = Array.from({ length: 12 }, (_, index) =>
      createMedication(`Medication ${index}`, [times[index % 4]]),
    );

    const reminders = planOneBinder({ doseMedications: medications });

    expect(listTimes(reminders).filter((text) => text.startsWith('2027-01-12'))).toEqual(
      times.map((time) => `2027-01-12 ${time}`),
    );
  });

  test('asks to check the dose', () => {
    expect(planOneBinder({ doseMedications })[0].title).toBe('Check Mom’s dose');
  });

  test('names no medication by default', () => {
    const [{ body }] = planOneBinder({ doseMedications });

    expect(body).toBe('1 medication scheduled for 8:00\u00A0AM. See what’s been recorded first.');
  });

  test('lists four names and counts the others', () => {
    const medications = [...'ABCDEF'].map((name) => createMedication(name));

    const [{ body }] = planOneBinder(
      { doseMedications: medications },
      { showsMedicationNames: true },
    );

    expect(body).toMatch(/^A 5\smg, B 5\smg, C 5\smg, D 5\smg and 2 more scheduled/);
  });

  test('skips a pause from January 12 to 15 and resumes on January 16', () => {
    const medication = createMedication(
      'Apixaban',
      ['08:00'],
      [
        createStep({ kind: 'paused', startDate: '2027-01-12' }),
        createStep({ startDate: '2027-01-16' }),
      ],
    );

    const reminders = planOneBinder({ doseMedications: [medication] });

    expect(listTimes(reminders).slice(0, 2)).toEqual(['2027-01-11 08:00', '2027-01-16 08:00']);
  });

  test('skips an away period', () => {
    const awayPeriods = [
      { startsAt: parseInstant('2027-01-11 12:00'), endsAt: parseInstant('2027-01-14 12:00') },
    ];

    const reminders = planOneBinder({ doseMedications, awayPeriods });

    expect(listTimes(reminders).slice(0, 2)).toEqual(['2027-01-11 08:00', '2027-01-15 08:00']);
  });

  test('plans nothing during an away period with no end', () => {
    const awayPeriods = [{ startsAt: OPTIONS.afterMs, endsAt: null }];

    expect(planOneBinder({ doseMedications, awayPeriods })).toEqual([]);
  });

  test('keeps the local time across a clock change', () => {
    const reminders = planOneBinder(
      { doseMedications },
      { afterMs: parseInstant('2027-03-13 00:00') },
    );

    expect(reminders.slice(0, 2).map(({ firesAt }) => new Date(firesAt).toISOString())).toEqual([
      '2027-03-13T13:00:00.000Z',
      '2027-03-14T12:00:00.000Z',
    ]);
  });

  test('uses the time zone of the binder on a remote device', () => {
    const [reminder] = planOneBinder(
      { doseMedications },
      { deviceTimeZone: 'America/Los_Angeles' },
    );

    expect(reminder.firesAt).toBe(parseInstant('2027-01-11 08:00'));
  });

  test('names the time zone of the binder on a remote device', () => {
    const [reminder] = planOneBinder(
      { doseMedications },
      { deviceTimeZone: 'America/Los_Angeles' },
    );

    expect(reminder.body).toContain('8:00\u00A0AM New York time');
  });
});

describe('refill reminders', () => {
  const createWarning = (name, warningDate = '2027-01-11', laterSteps = []) => ({
    medication: createMedication(name, ['08:00'], laterSteps),
    warningDate,
  });

  test('repeats daily at 9:00 from the warning date', () => {
    const reminders = planOneBinder({ refillWarnings: [createWarning('Apixaban', '2027-01-20')] });

    expect(listTimes(reminders).slice(0, 2)).toEqual(['2027-01-20 09:00', '2027-01-21 09:00']);
  });

  test('fires at 9:00 in the time zone of the device', () => {
    const [{ firesAt }] = planOneBinder(
      { refillWarnings: [createWarning('Apixaban')] },
      { deviceTimeZone: 'America/Los_Angeles' },
    );

    expect(firesAt).toBe(parseInstant('2027-01-11 12:00'));
  });

  test.each(['paused', 'stopped'])('ends when the medication is %s', (kind) => {
    const warning = createWarning('Apixaban', '2027-01-11', [
      createStep({ kind, startDate: '2027-01-13' }),
    ]);

    const reminders = planOneBinder({ refillWarnings: [warning] }).filter(
      ({ data }) => data.kind === 'refill',
    );

    expect(listTimes(reminders)).toEqual(['2027-01-11 09:00', '2027-01-12 09:00']);
  });

  test('takes one request a day from the doses, however many medications are low', () => {
    const refillWarnings = Array.from({ length: 70 }, (_, index) =>
      createWarning(`Medication ${index}`),
    );

    const reminders = planOneBinder({
      refillWarnings,
      doseMedications: [createMedication('Apixaban')],
    });

    expect(reminders.slice(0, 4).map(({ data }) => data.kind)).toEqual([
      'dose',
      'refill',
      'dose',
      'refill',
    ]);
  });
});

describe('renewal reminder', () => {
  test('takes the time of the first omitted dose', () => {
    const reminders = planOneBinder({ doseMedications: [createMedication('Apixaban')] });

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1)).toMatchObject({
      title: 'Open the app to keep your reminders',
      firesAt: parseInstant('2027-03-11 08:00'),
    });
  });

  test('is planned when the next dose is beyond the horizon', () => {
    const step = createStep({ kind: 'monthInterval', intervalMonths: 6, anchorDate: '2027-01-01' });

    const reminders = planOneBinder({
      doseMedications: [{ id: 'a', name: 'Denosumab', schedule: [step] }],
    });

    expect(reminders.map(({ data }) => data.kind)).toEqual(['renewal']);
  });

  test('is not planned after a course that ends', () => {
    const medication = createMedication(
      'Amoxicillin',
      ['08:00'],
      [createStep({ kind: 'stopped', startDate: '2027-01-13' })],
    );

    expect(listTimes(planOneBinder({ doseMedications: [medication] }))).toEqual([
      '2027-01-11 08:00',
      '2027-01-12 08:00',
    ]);
  });
});
