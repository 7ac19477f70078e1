import { changeSettings, deliverInvitation } from '../deviceSteps';
import {
  cancel,
  chooseFile,
  chooseInvalidFile,
  discardChanges,
  enterText,
  goBack,
  leaveBinder,
  openBinder,
  openTab,
  press,
  waitForControl,
  waitForText,
  type Step,
} from '../steps';
import type { Tour } from '../tour';

const saveAndChooseBackup: Step = async (page) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press('Save a backup')(page),
  ]);
  await waitForText('Last saved')(page);
  for (const step of [goBack, press('Settings'), press('Restore from a backup')]) await step(page);
  await chooseFile(page, 'Choose a file', await download.path());
};

export const settingsTour: Tour = {
  name: 'settings',
  parameters: {},
  states: {
    'join-binder': [press('Join with an invitation link')],
    'join-binder-error': [
      enterText('Invitation link', 'Hello'),
      press('Join'),
      waitForText('isn’t an invitation link'),
    ],
    'invalid-invitation': [
      discardChanges,
      deliverInvitation('https://www.icloud.com/share/expired'),
      waitForText('no longer works'),
    ],
    settings: [press('Close'), press('Settings')],
    notifications: [press(/^Notifications/)],
    subscription: [goBack, press(/^Subscription/)],
    about: [goBack, press('About and privacy')],
    restore: [goBack, press('Restore from a backup')],
    'restore-error': [
      chooseInvalidFile('Choose a file', 'photos.zip'),
      waitForText('isn’t a binder backup'),
    ],
    members: [goBack, goBack, openBinder, openTab('More'), press(/^Circle/)],
    invite: [press('Invite someone')],
    backup: [cancel, goBack, press('Back up')],
    'restore-form': [saveAndChooseBackup, waitForText('Who are you?')],
    sync: [goBack, goBack, press('iCloud sync')],
    'binder-settings': [goBack, press('Binder settings')],
    'binder-names': [press(/^Binder name/)],
    'time-zone': [cancel, press(/^Time zone/)],
    'delete-binder': [cancel, press(/^Delete binder/), press('Delete for everyone')],
    'offline-members': [goBack, goBack, changeSettings({ network: 'offline' }), press(/^Circle/)],
    'offline-today': [
      goBack,
      openTab('Today'),
      press(/^Check off Timolol/),
      waitForControl(/^Pending sync/),
    ],
    'offline-medications': [openTab('Meds')],
    'offline-sync': [press(/^Pending sync/)],
    'icloud-full': [
      changeSettings({ network: 'online', cloudSaves: 'quotaExceeded' }),
      waitForText(/full/),
    ],
    'signed-out': [
      goBack,
      leaveBinder,
      changeSettings({ account: 'noAccount' }),
      waitForText(/Settings app/),
    ],
  },
};
