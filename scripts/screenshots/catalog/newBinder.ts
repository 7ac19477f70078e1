import { changeSettings, relaunchWithoutDatabases, setPurchaseResult } from '../deviceSteps';
import {
  pressCancel,
  enterText,
  goBack,
  returnToHome,
  openBinder,
  openTab,
  pressControl,
  waitForText,
} from '../steps';
import type { Sequence } from '../sequence';

const startTrial = pressControl('Start 7-day free trial');
const restorePurchases = pressControl('Restore purchases');

/** A fresh install on the free plan, with every permission denied. */
export const newBinderSequence: Sequence = {
  name: 'empty',
  parameters: { data: 'fresh', tier: 'free', permissions: 'denied', account: 'noAccount' },
  states: {
    onboarding: [],
    'onboarding-no-account': [
      pressControl('Continue with iCloud'),
      waitForText('Sign in to iCloud'),
    ],
    home: [
      changeSettings({ account: 'available' }),
      pressControl('Try again'),
      waitForText('No binders yet'),
    ],
    'new-binder': [pressControl('Add binder')],
    'new-binder-errors': [pressControl('Save'), waitForText('Enter your name')],
    today: [
      enterText('What you call them', 'Dad'),
      enterText('What the family calls you', 'Sam'),
      pressControl('Save'),
      openBinder,
    ],
    packet: [pressControl('Emergency packet'), pressControl('Large text')],
    medications: [goBack, openTab('Meds')],
    log: [openTab('Log')],
    more: [openTab('More')],
    appointments: [pressControl(/^Appointments/)],
    tasks: [goBack, pressControl(/^Tasks/)],
    contacts: [goBack, pressControl(/^Contacts/)],
    profile: [goBack, pressControl(/^Profile/)],
    members: [goBack, pressControl(/^Circle/)],
    'recently-deleted': [goBack, pressControl('Recently deleted')],
    documents: [goBack, pressControl(/^Documents/)],
    'camera-denied': [pressControl('Add document'), pressControl(/^Scan with the camera/)],
    'notifications-denied': [pressCancel, goBack, pressControl('Binder settings')],
    paywall: [goBack, returnToHome, pressControl('Add binder'), waitForText('Annual')],
    privacy: [pressControl('Privacy')],
    'purchase-failed': [
      pressControl('Done'),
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
    'free-subscription': [
      pressControl('Close'),
      pressControl('Settings'),
      pressControl(/^Subscription/),
    ],
    'purchase-restore-failed': [
      changeSettings({ network: 'offline' }),
      restorePurchases,
      waitForText('Restore didn’t finish'),
    ],
    'paywall-offline': [
      pressControl('See the Family plan'),
      waitForText('Can’t reach the App Store'),
    ],
    'purchase-completed': [
      changeSettings({ network: 'online' }),
      setPurchaseResult('purchased'),
      pressControl('Try again'),
      startTrial,
      waitForText('The Family plan is active'),
    ],
    'purchase-restored': [restorePurchases, waitForText('Restored')],
    'launch-failure': [relaunchWithoutDatabases, waitForText('Your binders didn’t open')],
  },
};
