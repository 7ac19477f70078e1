import { pressCancel, goBack, openBinder, openTab, pressControl } from '../steps';
import type { Sequence } from '../sequence';

export const longTextSequence: Sequence = {
  name: 'long-text',
  parameters: { data: 'long-text' },
  states: {
    home: [],
    today: [openBinder],
    packet: [pressControl('Emergency packet'), pressControl('Large text')],
    medications: [goBack, openTab('Meds')],
    medication: [pressControl(/^Hydrochlorothiazide/)],
    'edit-medication': [pressControl(/^Edit Hydrochlorothiazide/)],
    log: [pressCancel, goBack, openTab('Log')],
    appointments: [openTab('More'), pressControl(/^Appointments/)],
    appointment: [pressControl(/Transesophageal/)],
    tasks: [goBack, goBack, pressControl(/^Tasks/)],
    documents: [goBack, pressControl(/^Documents/)],
    document: [pressControl(/^Open Durable power/)],
    contacts: [goBack, goBack, pressControl(/^Contacts/)],
    profile: [goBack, pressControl(/^Profile/)],
    members: [goBack, pressControl(/^Circle/)],
    'binder-settings': [goBack, pressControl('Binder settings')],
  },
};
