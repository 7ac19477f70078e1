import { goBack, openBinder, openTab, press } from '../steps';
import type { Tour } from '../tour';

export const viewerTour: Tour = {
  name: 'viewer',
  parameters: { role: 'viewer', clock: '24-hour' },
  states: {
    home: [],
    today: [openBinder],
    medications: [openTab('Meds')],
    medication: [press(/^Apixaban/)],
    log: [goBack, openTab('Log')],
    more: [openTab('More')],
    appointment: [press(/^Appointments/), press(/Follow-up/)],
    tasks: [goBack, goBack, press(/^Tasks/)],
    documents: [goBack, press(/^Documents/)],
    profile: [goBack, press(/^Profile/)],
    'binder-settings': [goBack, press('Binder settings')],
    'leave-binder': [press(/^Leave binder/)],
  },
};
