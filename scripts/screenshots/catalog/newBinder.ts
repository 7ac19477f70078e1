import { changeSettings, relaunchWithoutDatabases } from '../deviceSteps';
import {
  cancel,
  enterText,
  goBack,
  leaveBinder,
  openBinder,
  openTab,
  press,
  waitForText,
} from '../steps';
import type { Tour } from '../tour';

/** A fresh install on the free plan, with every permission denied. */
export const newBinderTour: Tour = {
  name: 'empty',
  parameters: { data: 'fresh', tier: 'free', permissions: 'denied', account: 'noAccount' },
  states: {
    onboarding: [],
    'onboarding-no-account': [press('Continue with iCloud'), waitForText('Sign in to iCloud')],
    home: [
      changeSettings({ account: 'available' }),
      press('Try again'),
      waitForText('No binders yet'),
    ],
    'new-binder': [press('Add binder')],
    'new-binder-errors': [press('Save'), waitForText('Enter your name')],
    today: [
      enterText('What you call them', 'Dad'),
      enterText('What the family calls you', 'Sam'),
      press('Save'),
      openBinder,
    ],
    packet: [press('Emergency packet'), press('Large text')],
    medications: [goBack, openTab('Meds')],
    log: [openTab('Log')],
    more: [openTab('More')],
    appointments: [press(/^Appointments/)],
    tasks: [goBack, press(/^Tasks/)],
    contacts: [goBack, press(/^Contacts/)],
    profile: [goBack, press(/^Profile/)],
    members: [goBack, press(/^Circle/)],
    'recently-deleted': [goBack, press('Recently deleted')],
    documents: [goBack, press(/^Documents/)],
    'camera-denied': [press('Add document'), press(/^Scan with the camera/)],
    'notifications-denied': [cancel, goBack, press('Binder settings')],
    paywall: [goBack, leaveBinder, press('Add binder'), waitForText('Annual')],
    privacy: [press('Privacy')],
    'free-subscription': [press('Done'), press('Close'), press('Settings'), press(/^Subscription/)],
    'paywall-offline': [
      changeSettings({ network: 'offline' }),
      press('See the Family plan'),
      waitForText('Can’t reach the App Store'),
    ],
    'launch-failure': [relaunchWithoutDatabases, waitForText('Your binders didn’t open')],
  },
};
