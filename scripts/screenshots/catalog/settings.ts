import { changeSettings, deliverInvitation } from '../deviceSteps';
import {
  pressCancel,
  chooseFile,
  chooseInvalidFile,
  discardChanges,
  enterText,
  goBack,
  returnToHome,
  openBinder,
  openTab,
  pressControl,
  waitForControl,
  waitForText,
  type Step,
} from '../steps';
import type { Sequence } from '../sequence';

const saveAndChooseBackup: Step = async (page) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl('Save a backup')(page),
  ]);
  await waitForText('Last saved')(page);
  for (const step of [goBack, pressControl('Settings'), pressControl('Restore from a backup')])
    await step(page);
  await chooseFile(page, 'Choose a file', await download.path());
};

export const settingsSequence: Sequence = {
  name: 'settings',
  parameters: {},
  states: {
    'join-binder': [pressControl('Join with an invitation link')],
    'join-binder-error': [
      enterText('Invitation link', 'Hello'),
      pressControl('Join'),
      waitForText('isn’t an invitation link'),
    ],
    'invalid-invitation': [
      discardChanges,
      deliverInvitation('https://www.icloud.com/share/expired'),
      waitForText('no longer works'),
    ],
    settings: [pressControl('Close'), pressControl('Settings')],
    notifications: [pressControl(/^Notifications/)],
    subscription: [goBack, pressControl(/^Subscription/)],
    about: [goBack, pressControl('About and privacy')],
    restore: [goBack, pressControl('Restore from a backup')],
    'restore-error': [
      chooseInvalidFile('Choose a file', 'photos.zip'),
      waitForText('isn’t a binder backup'),
    ],
    members: [goBack, goBack, openBinder, openTab('More'), pressControl(/^Circle/)],
    invite: [pressControl('Invite someone')],
    backup: [pressCancel, goBack, pressControl('Back up')],
    'restore-form': [saveAndChooseBackup, waitForText('Who are you?')],
    sync: [goBack, goBack, pressControl('iCloud sync')],
    'binder-settings': [goBack, pressControl('Binder settings')],
    'binder-names': [pressControl(/^Binder name/)],
    'time-zone': [pressCancel, pressControl(/^Time zone/)],
    'delete-binder': [
      pressCancel,
      pressControl(/^Delete binder/),
      pressControl('Delete for everyone'),
    ],
    'offline-members': [
      goBack,
      goBack,
      changeSettings({ network: 'offline' }),
      pressControl(/^Circle/),
    ],
    'offline-today': [
      goBack,
      openTab('Today'),
      pressControl(/^Check off Timolol/),
      waitForControl(/^Pending sync/),
    ],
    'offline-medications': [openTab('Meds')],
    'offline-sync': [pressControl(/^Pending sync/)],
    'icloud-full': [
      changeSettings({ network: 'online', cloudSaves: 'quotaExceeded' }),
      waitForText(/full/),
    ],
    'signed-out': [
      goBack,
      returnToHome,
      changeSettings({ account: 'noAccount' }),
      waitForText(/Settings app/),
    ],
  },
};
