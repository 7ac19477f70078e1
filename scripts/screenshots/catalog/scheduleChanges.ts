import { cancel, enterText, goBack, openBinder, openTab, press, waitForText } from '../steps';
import type { Tour } from '../tour';

export const scheduleChangeTour: Tour = {
  name: 'schedule-changes',
  parameters: {},
  states: {
    'today-replaced-dose': [
      openBinder,
      openTab('Meds'),
      press(/^Timolol/),
      press('Edit Timolol'),
      enterText('Amount', '2'),
      press('Save'),
      goBack,
      openTab('Today'),
      waitForText('Before the change'),
    ],
    'record-replaced-dose': [press(/^Timolol 0.5%/), waitForText('Amount given')],
    'per-time-amounts': [
      cancel,
      openTab('Meds'),
      press(/^Metformin/),
      press('Edit Metformin'),
      press(/^The amount/),
      press('Depends on the time'),
      press(/^At 6\sPM/),
      press('Varies each time'),
      waitForText('See instructions'),
    ],
  },
};
