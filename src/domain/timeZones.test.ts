import { searchTimeZones } from './timeZones';

const listMatches = (query, preferredTimeZones = []) =>
  searchTimeZones(query, preferredTimeZones).map(({ timeZone }) => timeZone);

test.each([
  [' new  YORK ', 'America/New_York'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['St. John’s', 'America/St_Johns'],
  ['seattle', 'America/Los_Angeles'],
  ['US central time', 'America/Chicago'],
  ['Europe/London', 'Europe/London'],
])('matches the query %j to %s', (query, timeZone) => {
  expect(listMatches(query)).toEqual([timeZone]);
});

test('lists the preferred time zones first, including an unlisted one', () => {
  const timeZones = listMatches('', ['Europe/Paris', 'America/Boise']);

  expect(timeZones.slice(0, 3)).toEqual(['Europe/Paris', 'America/Boise', 'Africa/Accra']);
});

test('lists a preferred time zone once', () => {
  expect(listMatches('', ['Europe/Paris']).lastIndexOf('Europe/Paris')).toBe(0);
});
