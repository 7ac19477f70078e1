import { screen } from '@testing-library/react-native';

import { addRecord } from '../support/recordFixtures';
import { pressButton, renderMoreEntry } from '../support/renderApp';
import { createDeviceWithBinder } from '../support/testDevice';

test('explains how to allow denied calendar access and leaves the appointment unchanged', async () => {
  const device = await createDeviceWithBinder();
  const appointment = addRecord(device.binderStore, 'appointment');
  device.platform.calendar.result = 'permissionDenied';
  await renderMoreEntry(device, 'Appointments');
  await pressButton(/^Checkup/);

  await pressButton('Add to calendar');

  expect(screen.getByText(/To allow it, open Settings and tap Calendars/)).toBeOnTheScreen();
  expect(device.binderStore.findRecord('appointment', appointment.id)).toEqual(appointment);
  expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeEnabled();
});
