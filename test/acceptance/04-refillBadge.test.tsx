import { screen } from '@testing-library/react-native';

import { createDailySchedule, createDeviceWithMedications } from '../support/doseFixtures';
import { renderBinderTab } from '../support/renderApp';

test('12 tablets at two a day show "6 days left" on Meds', async () => {
  const schedule = createDailySchedule('08:00', '18:00');
  const device = await createDeviceWithMedications([
    { schedule, quantity: 12, refillWarningDays: 7 },
  ]);

  await renderBinderTab(device, 'Meds');

  expect(screen.getByText('6 days left')).toBeOnTheScreen();
});
