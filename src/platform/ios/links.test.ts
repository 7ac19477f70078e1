import { Linking } from 'react-native';

import { links } from './links';

beforeEach(() => Linking.openURL.mockRejectedValue(new Error('Unable to open URL')));

test('treats a canceled call confirmation as handled', async () => {
  Linking.canOpenURL.mockResolvedValue(true);

  expect(await links.openUrl('tel:5550100')).toBe(true);
});

test('returns false when no app handles the URL', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  expect(await links.openUrl('tel:5550100')).toBe(false);
});

test('returns false for a scheme that the app may not query', async () => {
  Linking.canOpenURL.mockRejectedValue(new Error('Add maps to LSApplicationQueriesSchemes'));

  expect(await links.openUrl('maps:?q=clinic')).toBe(false);
});
