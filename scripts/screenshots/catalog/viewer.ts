import { goBack, openBinder, openTab, pressControl } from '../steps';
import type { Sequence } from '../sequence';

export const viewerSequence: Sequence = {
  name: 'viewer',
  parameters: { role: 'viewer', clock: '24-hour' },
  states: {
    home: [],
    today: [openBinder],
    medications: [openTab('Meds')],
    medication: [pressControl(/^Apixaban/)],
    log: [goBack, openTab('Log')],
    more: [openTab('More')],
    appointment: [pressControl(/^Appointments/), pressControl(/Follow-up/)],
    tasks: [goBack, goBack, pressControl(/^Tasks/)],
    documents: [goBack, pressControl(/^Documents/)],
    profile: [goBack, pressControl(/^Profile/)],
    'binder-settings': [goBack, pressControl('Binder settings')],
    'leave-binder': [pressControl(/^Leave binder/)],
  },
};
