import {
  pressCancel,
  enterText,
  goBack,
  openBinder,
  openTab,
  pressControl,
  waitForText,
} from '../steps';
import type { Sequence } from '../sequence';

export const scheduleChangeSequence: Sequence = {
  name: 'schedule-changes',
  parameters: {},
  states: {
    'today-replaced-dose': [
      openBinder,
      openTab('Meds'),
      pressControl(/^Timolol/),
      pressControl('Edit Timolol'),
      enterText('Amount', '2'),
      pressControl('Save'),
      goBack,
      openTab('Today'),
      waitForText('Before the change'),
    ],
    'record-replaced-dose': [pressControl(/^Timolol 0.5%/), waitForText('Amount given')],
    'per-time-amounts': [
      pressCancel,
      openTab('Meds'),
      pressControl(/^Metformin/),
      pressControl('Edit Metformin'),
      pressControl(/^The amount/),
      pressControl('Depends on the time'),
      pressControl(/^At 6\sPM/),
      pressControl('Varies each time'),
      waitForText('See instructions'),
    ],
  },
};
