import { removeSwitchView } from '../deviceSteps';
import { enterText, goBack, leaveBinder, openBinder, openTab, press, waitForText } from '../steps';
import type { Tour } from '../tour';

/** A binder with sync problems, then with an away period, then archived. */
export const binderStateTour: Tour = {
  name: 'binder-states',
  parameters: { data: 'sync-problems' },
  states: {
    'today-conflict': [openBinder, waitForText('Showing now')],
    'sync-problems': [press(/^Review changes/)],
    'resolve-conflict-alert': [goBack, press(/^Keep.*: DNR/)],
    activity: [press('Keep this one'), openTab('More'), press('Since you last looked')],
    'activity-week': [press('Last week')],
    'new-stay': [goBack, press('In hospital or away')],
    'today-away': [
      enterText(/^Note/, 'Riverside General, room 412'),
      press('Save'),
      openTab('Today'),
      waitForText('no dose is marked missed'),
    ],
    'edit-stay': [press('Edit stay')],
    'return-home': [press('Back home')],
    'returned-home': [press('Save'), waitForText('Mom is back home')],
    'archive-alert': [
      press('Later'),
      openTab('More'),
      press('Binder settings'),
      press(/^Archive binder/),
    ],
    'today-archived': [press('Archive'), goBack, openTab('Today'), waitForText('Archived on')],
    'home-archived': [leaveBinder],
    'screen-failure': [
      removeSwitchView,
      press('Settings'),
      press(/^Notifications/),
      waitForText('This screen didn’t open'),
    ],
  },
};
