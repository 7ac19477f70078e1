import { screen } from '@testing-library/react-native';

import { addRecord } from '../support/recordFixtures';
import { enterText, pressButton, pressControl, renderMoreEntry } from '../support/renderApp';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function openContacts(contacts = [], role = 'owner') {
  const device = await createDeviceWithBinder();
  contacts.forEach((fields) => addRecord(device.binderStore, 'contact', fields));
  setRole(device.binderStore, role);
  await renderMoreEntry(device, 'Contacts');
  return device;
}

test('lists a new contact under its kind', async () => {
  await openContacts();

  await pressButton('Add a contact');
  await enterText('Name', 'Maple Street');
  await pressControl('radio', 'Pharmacy');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Pharmacies' })).toBeOnTheScreen();
  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
});

describe('calling', () => {
  test('dials with one tap', async () => {
    const { platform } = await openContacts([{ phone: '(555) 010-0119 ext. 4' }]);

    await pressButton('Call Dr. Okafor');

    expect(platform.links.openedUrls).toEqual(['tel:5550100119,4']);
  });

  test('dials the chosen one of two numbers', async () => {
    const { platform } = await openContacts([{ phone: '555-010-0119 or 555-010-0120' }]);

    await pressButton('Call Dr. Okafor');
    await pressButton('Call 555-010-0120');

    expect(platform.links.openedUrls).toEqual(['tel:5550100120']);
  });

  test('explains why an incomplete number is not dialed', async () => {
    const { platform } = await openContacts([{ phone: '555-010-011' }]);

    await pressButton('Call Dr. Okafor');

    expect(screen.getByText(/couldn’t find a complete phone number/)).toBeOnTheScreen();
    expect(platform.links.openedUrls).toEqual([]);
  });

  test('shows the number when the device cannot call', async () => {
    const { platform } = await openContacts([{}]);
    platform.links.canOpenUrls = false;

    await pressButton('Call Dr. Okafor');

    expect(
      screen.getByText(/couldn’t be started. The number is \(555\) 010-0119/),
    ).toBeOnTheScreen();
  });
});

describe('address book import', () => {
  async function importContact(result) {
    const { platform } = await openContacts();
    platform.pickers.contactResults.push(result);
    await pressButton('Add contact');
    await pressButton('Import from iPhone contacts');
  }

  test('fills in the name and the chosen number', async () => {
    const phoneNumbers = [
      { label: 'mobile', number: '555-010-0188' },
      { label: 'work', number: '555-010-0190' },
    ];
    await importContact({ kind: 'picked', value: { name: 'Rosa Delgado', phoneNumbers } });

    await pressButton('Work: 555-010-0190');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rosa Delgado');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('555-010-0190');
  });

  test('explains denied access', async () => {
    await importContact({ kind: 'permissionDenied' });

    expect(screen.getByText('To use your contacts, allow access in Settings.')).toBeOnTheScreen();
  });
});

test('restores a deleted contact with Undo', async () => {
  await openContacts([{}]);
  await pressButton(/^Edit Dr. Okafor/);
  await pressButton('Delete contact');
  expect(screen.getByText('No contacts yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Call Dr. Okafor' })).toBeOnTheScreen();
});

test('lets a viewer read notes and call, but not edit', async () => {
  await openContacts([{ notes: 'Ask for Maria.' }], 'viewer');

  expect(screen.getByText('Ask for Maria.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call Dr. Okafor' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add|Edit)/ })).toBeNull();
});
