import { changeSettings, relaunchWithoutDatabases, setPurchaseResult } from '../deviceSteps';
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

const startTrial = press('Start 7-day free trial');
const restorePurchases = press('Restore purchases');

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
    'purchase-failed': [
      press('Done'),
      setPurchaseResult('failed'),
      startTrial,
      waitForText('didn’t go through'),
    ],
    'purchase-canceled': [setPurchaseResult('canceled'), startTrial, waitForText('canceled')],
    'purchase-awaiting-approval': [
      setPurchaseResult('awaitingApproval'),
      startTrial,
      waitForText('Waiting for approval'),
    ],
    'purchase-nothing-to-restore': [restorePurchases, waitForText('Nothing to restore')],
    'free-subscription': [press('Close'), press('Settings'), press(/^Subscription/)],
    'purchase-restore-failed': [
      changeSettings({ network: 'offline' }),
      restorePurchases,
      waitForText('Restore didn’t finish'),
    ],
    'paywall-offline': [press('See the Family plan'), waitForText('Can’t reach the App Store')],
    'purchase-completed': [
      changeSettings({ network: 'online' }),
      setPurchaseResult('purchased'),
      press('Try again'),
      startTrial,
      waitForText('The Family plan is active'),
    ],
    'purchase-restored': [restorePurchases, waitForText('Restored')],
    'launch-failure': [relaunchWithoutDatabases, waitForText('Your binders didn’t open')],
  },
};
