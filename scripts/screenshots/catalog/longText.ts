import { cancel, goBack, openBinder, openTab, press } from '../steps';
import type { Tour } from '../tour';

export const longTextTour: Tour = {
  name: 'long-text',
  parameters: { data: 'long-text' },
  states: {
    home: [],
    today: [openBinder],
    packet: [press('Emergency packet'), press('Large text')],
    medications: [goBack, openTab('Meds')],
    medication: [press(/^Hydrochlorothiazide/)],
    'edit-medication': [press(/^Edit Hydrochlorothiazide/)],
    log: [cancel, goBack, openTab('Log')],
    appointments: [openTab('More'), press(/^Appointments/)],
    appointment: [press(/Transesophageal/)],
    tasks: [goBack, goBack, press(/^Tasks/)],
    documents: [goBack, press(/^Documents/)],
    document: [press(/^Open Durable power/)],
    contacts: [goBack, goBack, press(/^Contacts/)],
    profile: [goBack, press(/^Profile/)],
    members: [goBack, press(/^Circle/)],
    'binder-settings': [goBack, press('Binder settings')],
  },
};
