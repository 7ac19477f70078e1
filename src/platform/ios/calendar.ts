import { getDefaultCalendarSync, requestCalendarPermissions } from 'expo-calendar';

import type { Calendar } from '../calendar';

const IS_WRITE_ONLY = true;

export const calendar: Calendar = {
  async addEvent({ title, startsAt, endsAt, timeZone, location, notes }) {
    try {
      const { granted } = await requestCalendarPermissions(IS_WRITE_ONLY);
      if (!granted) return 'permissionDenied';
      await getDefaultCalendarSync().createEvent({
        title,
        startDate: new Date(startsAt),
        endDate: new Date(endsAt),
        timeZone,
        location,
        notes,
      });
      return 'added';
    } catch {
      return 'failed';
    }
  },
};
