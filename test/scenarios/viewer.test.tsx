import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/time';
import { addDocument } from '../support/documentFixtures';
import { addMedication } from '../support/doseFixtures';
import { addRecord, createStep } from '../support/recordFixtures';
import { pressButton, renderBinderTab } from '../support/renderApp';
import { createSharedBinderFixture, syncBothDevices } from '../support/sharedBinderFixtures';

async function createViewerDevice() {
  const fixture = await createSharedBinderFixture({ role: 'viewer' });
  const { binderStore, store } = fixture.ownerDevice;
  const medication = addMedication(binderStore, { quantity: 3 });
  addRecord(binderStore, 'doseEvent', { medicationId: medication.id, doseDate: '2027-01-11' });
  addMedication(binderStore, { name: 'Tylenol', schedule: [createStep({ kind: 'asNeeded' })] });
  const startsAt = store.clock.getNow() + HOUR_MS;
  const appointment = addRecord(binderStore, 'appointment', { startsAt });
  addRecord(binderStore, 'question', { appointmentId: appointment.id });
  addRecord(binderStore, 'task', { title: 'Buy milk', assigneeId: fixture.memberDevice.memberId });
  addDocument(binderStore);
  for (const type of ['allergy', 'condition', 'contact', 'insurance', 'logEntry', 'task']) {
    addRecord(binderStore, type);
  }
  await syncBothDevices(fixture);
  return fixture.memberDevice;
}

/** The buttons to press to reach each screen. */
const SCREEN_PATHS = [
  ['Today tab'],
  ['Today tab', /^Yesterday/],
  ['Today tab', /^Apixaban/],
  ['Today tab', /^Tylenol/],
  ['Meds tab'],
  ['Meds tab', /^Apixaban/],
  ['Meds tab', /^Tylenol/],
  ['Log tab'],
  ['More tab'],
  ['More tab', /^Appointments/],
  ['More tab', /^Appointments/, /Checkup/],
  ['More tab', /^Appointments/, /Checkup/, /^Visit sheet/],
  ['More tab', /^Tasks/],
  ['More tab', /^Documents/],
  ['More tab', /^Documents/, /Living will/],
  ['More tab', /^Contacts/],
  ['More tab', /^Profile/],
  ['More tab', /^Since you last looked/],
  ['More tab', /^Weekly dose chart/],
  ['More tab', /^Binder settings/],
  ['More tab', /^iCloud sync/],
  ['Today tab', 'Emergency packet'],
];

/** Controls that navigate, produce output, or change only this device. */
const READ_ONLY_LABELS = [
  /^Back|Back to all binders$| tab$|^See |^Open |^Emergency packet$|^Visit sheet/,
  /^(Appointments|Tasks|Documents|Contacts|Profile), /,
  /^(Since you last looked|Weekly dose chart|Binder settings|iCloud sync|Settings)/,
  /^(Apixaban|Tylenol|Checkup|\w+day),? |^(Previous|Next) day/,
  /^(Print|Share|Export PDF|Search and filter|Call |Add to calendar|Sync now|Leave binder)/,
  /^(New|Last day|Last week|Pages|Large text|First day)$|reminders/,
];

function listEditControlLabels() {
  const controls = [
    ...screen.queryAllByRole(/button|checkbox|link|radio|switch/),
    ...screen.queryAllByDisplayValue(/.*/),
  ];
  return controls
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel)
    .filter((label) => !READ_ONLY_LABELS.some((pattern) => pattern.test(label)));
}

test('a viewer finds no edit control on any tab, More entry or detail screen', async () => {
  await renderBinderTab(await createViewerDevice());
  const editControls = [];

  for (const buttonNames of SCREEN_PATHS) {
    for (const name of buttonNames) await pressButton(name);
    editControls.push(...listEditControlLabels().map((label) => `${buttonNames}: ${label}`));
    for (let depth = buttonNames.length; depth > 1; depth -= 1) await pressButton(/^Back/);
  }

  expect(editControls).toEqual([]);
});
