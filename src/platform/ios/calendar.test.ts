import { getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';

import { calendar } from './calendar';

jest.mock('expo-calendar', () => ({
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const details = { title: 'Cardiology', timeZone: 'America/New_York', location: 'Elm', notes: '' };
const event = { ...details, startsAt: 1_000_000, endsAt: 2_000_000 };
const createEvent = jest.fn();

beforeEach(() => {
  requestCalendarPermissions.mockResolvedValue({ granted: true });
  getDefaultCalendarSync.mockReturnValue({ createEvent });
});

test('requests write-only access', async () => {
  await calendar.addEvent(event);

  expect(requestCalendarPermissions).toHaveBeenCalledWith(true);
});

test('adds the event in its time zone', async () => {
  expect(await calendar.addEvent(event)).toBe('added');
  expect(createEvent).toHaveBeenLastCalledWith({
    ...details,
    startDate: new Date(1_000_000),
    endDate: new Date(2_000_000),
  });
});

test('reports denied access', async () => {
  requestCalendarPermissions.mockResolvedValue({ granted: false });

  expect(await calendar.addEvent(event)).toBe('permissionDenied');
});

test('reports a failed save', async () => {
  createEvent.mockRejectedValueOnce(new Error('Calendar no longer exists'));

  expect(await calendar.addEvent(event)).toBe('failed');
});
