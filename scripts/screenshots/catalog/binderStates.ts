import { removeSwitchView } from '../deviceSteps';
import {
  enterText,
  goBack,
  returnToHome,
  openBinder,
  openTab,
  pressControl,
  waitForPdf,
  waitForText,
} from '../steps';
import type { Sequence } from '../sequence';

/** A binder with sync problems, then with an away period, then archived. */
export const binderStateSequence: Sequence = {
  name: 'binder-states',
  parameters: { data: 'sync-problems' },
  states: {
    'today-conflict': [openBinder, waitForText('Showing now')],
    'sync-problems': [pressControl(/^Review changes/)],
    'rejected-document': [pressControl(/^Share as PDF/), waitForPdf],
    'resolve-conflict-alert': [goBack, goBack, pressControl(/^Keep.*: DNR/)],
    activity: [
      pressControl('Keep this one'),
      openTab('More'),
      pressControl('Since you last looked'),
    ],
    'activity-week': [pressControl('Last week')],
    'new-stay': [goBack, pressControl('In hospital or away')],
    'today-away': [
      enterText(/^Note/, 'Riverside General, room 412'),
      pressControl('Save'),
      openTab('Today'),
      waitForText('no dose is marked missed'),
    ],
    'edit-stay': [pressControl('Edit stay')],
    'return-home': [pressControl('Back home')],
    'returned-home': [pressControl('Save'), waitForText('Mom is back home')],
    'archive-alert': [
      pressControl('Later'),
      openTab('More'),
      pressControl('Binder settings'),
      pressControl(/^Archive binder/),
    ],
    'today-archived': [
      pressControl('Archive'),
      goBack,
      openTab('Today'),
      waitForText('Archived on'),
    ],
    'home-archived': [returnToHome],
    'screen-failure': [
      removeSwitchView,
      pressControl('Settings'),
      pressControl(/^Notifications/),
      waitForText('This screen didn’t open'),
    ],
  },
};
