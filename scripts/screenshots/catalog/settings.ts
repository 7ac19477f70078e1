import {
  cancel,
  changeSettings,
  chooseFile,
  discardChanges,
  enterText,
  goBack,
  leaveBinder,
  openBinder,
  openTab,
  press,
  waitForControl,
  waitForText,
} from '../steps';
import type { Tour } from '../tour';

export const settingsTour: Tour = {
  name: 'settings',
  parameters: {},
  states: {
    'join-binder': [press('Join with an invitation link')],
    'join-binder-error': [
      enterText('Invitation link', 'Hello'),
      press('Join'),
      waitForText(/isn’t|doesn’t/),
    ],
    settings: [discardChanges, press('Settings')],
    notifications: [press(/^Notifications/)],
    subscription: [goBack, press(/^Subscription/)],
    about: [goBack, press('About and privacy')],
    restore: [goBack, press('Restore from a backup')],
    'restore-error': [
      chooseFile('Choose a file', 'photos.zip', 'Not a backup'),
      waitForText(/isn’t|damaged/),
    ],
    circle: [goBack, goBack, openBinder, openTab('More'), press(/^Circle/)],
    invite: [press('Invite someone')],
    backup: [cancel, goBack, press('Back up')],
    sync: [goBack, press('iCloud sync')],
    'binder-settings': [goBack, press('Binder settings')],
    'binder-names': [press(/^Binder name/)],
    'time-zone': [cancel, press(/^Time zone/)],
    'delete-binder': [cancel, press(/^Delete binder/), press('Delete for everyone')],
    'offline-circle': [goBack, goBack, changeSettings({ network: 'offline' }), press(/^Circle/)],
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
