/** The profile's free-text fields, in the order that the page and the form show them. */
export const CARE_NOTES = [
  {
    name: 'familyAlerts',
    label: 'Family alerts',
    hint: 'What you’d tell a responder first. Prints near the top of the emergency page.',
  },
  {
    name: 'usualMentalState',
    label: 'Usual mental state',
    hint: 'How they are on a usual day.',
  },
  { name: 'mobility', label: 'Mobility', hint: 'How they get around, and what help they need.' },
  {
    name: 'sensoryNotes',
    label: 'Hearing and vision',
    hint: 'Hearing aids or glasses, for example.',
  },
] as const;
