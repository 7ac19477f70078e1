export interface CalendarEvent {
  title: string;
  startsAt: number;
  endsAt: number;
  timeZone: string;
  location: string;
  notes: string;
}

export type AddEventResult = 'added' | 'permissionDenied' | 'failed';

export interface Calendar {
  /** Requests write-only access when needed, then adds `event` to the default calendar. */
  addEvent(event: CalendarEvent): Promise<AddEventResult>;
}
