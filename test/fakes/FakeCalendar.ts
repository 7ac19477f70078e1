import type { AddEventResult, Calendar, CalendarEvent } from '../../src/platform/calendar';

export class FakeCalendar implements Calendar {
  readonly events: CalendarEvent[] = [];
  result: AddEventResult = 'added';

  async addEvent(event: CalendarEvent): Promise<AddEventResult> {
    if (this.result === 'added') this.events.push(event);
    return this.result;
  }
}
