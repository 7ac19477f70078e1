import { act, screen } from '@testing-library/react-native';

import { updateProfile } from '../../src/store/profile';
import { createFileBytes } from '../support/documentFixtures';
import { addRecord } from '../support/recordFixtures';
import { enterText, pressButton, pressControl, renderMoreEntry } from '../support/renderApp';
import { setRole } from '../support/storeFixtures';
import { createDeviceWithBinder } from '../support/testDevice';

async function openProfile(arrange = () => undefined) {
  const device = await createDeviceWithBinder();
  arrange(device.binderStore);
  await renderMoreEntry(device, 'Profile');
  return device;
}

test('shows the saved birth date with the age', async () => {
  await openProfile();

  await pressButton('Edit name and date of birth');
  await pressButton('Add: Date of birth');
  await enterText('Date of birth', '1947-10-14');
  await pressButton('Save');

  expect(screen.getByText(/Born October 14, 1947\s+Age 79/)).toBeOnTheScreen();
});

test('keeps a field that changed while the form was open', async () => {
  const { binderStore } = await openProfile();
  await pressButton('Edit personal details');
  await act(() => updateProfile(binderStore, { language: 'Polish' }));

  await enterText('Preferred hospital', 'Riverside General');
  await pressButton('Save');

  expect(binderStore.profile).toMatchObject({
    language: 'Polish',
    preferredHospital: 'Riverside General',
  });
});

test('saves the code status with a health care agent created inside the form', async () => {
  const { binderStore } = await openProfile();
  await pressButton('Edit code status');
  await pressControl('radio', 'DNR: do not resuscitate');

  await pressButton('Health care agent: Choose');
  await pressButton('New contact…');
  await enterText('Name', 'Anna Ellis');
  await pressButton('Save');
  await pressButton('Save');

  const [contact] = binderStore.listRecords('contact');
  expect(binderStore.profile).toMatchObject({
    codeStatus: { kind: 'dnr' },
    healthCareAgentId: contact.id,
  });
});

describe('allergies', () => {
  test('adds several without leaving the sheet', async () => {
    await openProfile();
    await pressButton('Add allergy');

    await enterText('Allergic to', 'Penicillin');
    await enterText('Reaction', 'hives');
    await pressButton('Save and add another');
    await enterText('Allergic to', 'Latex');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Penicillin, Hives' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Latex' })).toBeOnTheScreen();
  });

  test('records no known allergies', async () => {
    const { binderStore } = await openProfile();

    await pressButton('Mark no known allergies');

    expect(binderStore.profile.hasNoKnownAllergies).toBe(true);
  });

  test('clears no known allergies when one is added', async () => {
    const { binderStore } = await openProfile((store) =>
      updateProfile(store, { hasNoKnownAllergies: true }),
    );

    await pressButton('Add allergy');
    await enterText('Allergic to', 'Latex');
    await pressButton('Save');

    expect(binderStore.profile.hasNoKnownAllergies).toBe(false);
  });

  test('does not restore no known allergies when the last one is deleted', async () => {
    await openProfile((binderStore) => {
      updateProfile(binderStore, { hasNoKnownAllergies: true });
      addRecord(binderStore, 'allergy');
    });

    await pressButton(/^Penicillin/);
    await pressButton('Delete allergy');

    expect(screen.getByRole('button', { name: 'Mark no known allergies' })).toBeOnTheScreen();
  });
});

test('chooses an emergency contact from the contacts', async () => {
  await openProfile((binderStore) => addRecord(binderStore, 'contact'));

  await pressButton('Choose emergency contacts');
  await pressControl('checkbox', /^Dr. Okafor/);
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Call Dr. Okafor' })).toBeOnTheScreen();
});

test('marks the profile as reviewed today', async () => {
  await openProfile();

  await pressButton('Mark as reviewed');

  expect(screen.getByText('Reviewed January 12')).toBeOnTheScreen();
});

describe('photo', () => {
  async function addPhoto() {
    const device = await openProfile();
    device.platform.pickers.queueFile('mom.jpg', createFileBytes('jpeg'));
    await pressButton('Add photo');
    await pressButton('Choose a photo');
    return device;
  }

  test('stores the photo and no temporary file', async () => {
    const { binderStore, platform } = await addPhoto();

    expect([...platform.files.contents.keys()]).toEqual([
      binderStore.findAssetUri('photo', binderStore.binder.photoId),
    ]);
  });

  test('restores a removed photo with Undo', async () => {
    const { binderStore } = await addPhoto();
    await pressButton('Change photo');
    await pressButton('Remove photo');
    expect(binderStore.binder.photoId).toBeNull();

    await pressButton('Undo');

    expect(binderStore.findRecord('photo', binderStore.binder.photoId)).not.toBeNull();
  });
});

test('shows a viewer the facts and no edit control', async () => {
  await openProfile((binderStore) => {
    updateProfile(binderStore, { hasNoKnownAllergies: true });
    addRecord(binderStore, 'condition');
    setRole(binderStore, 'viewer');
  });

  expect(screen.getByText('No known allergies')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Back to More' }),
  ]);
});
