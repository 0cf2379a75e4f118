import type { IsoDate } from '../domain/dates/isoDate';

/** An all-day entry. It must hold no memo and no person's name, since it can leave the phone. */
export interface CalendarEntryContent {
  /** The `kijitsu://events/<id>` link, which identifies the event that the entry mirrors. */
  url: string;
  title: string;
  date: IsoDate;
}

export interface CalendarEntry extends CalendarEntryContent {
  calendarEventId: string;
}

/** Every method rejects with `PermissionDeniedError` without calendar permission. */
export interface CalendarSync {
  /** Shows the system's permission prompt if it has not been answered yet. */
  requestPermission(): Promise<void>;
  /**
   * Resolves to the id of the app's dedicated calendar: `knownCalendarId` if that still
   * exists, otherwise a calendar that the app created earlier, otherwise a new one.
   */
  ensureAppCalendar(
    knownCalendarId: string | null,
    title: string,
  ): Promise<string>;
  /** The entries that the app wrote into the calendar. Entries that the user added are omitted. */
  listEntries(calendarId: string): Promise<CalendarEntry[]>;
  /** Creates an entry, or updates `calendarEventId`. Resolves to the entry's id. */
  upsertEvent(
    calendarId: string,
    content: CalendarEntryContent,
    calendarEventId: string | null,
  ): Promise<string>;
  removeEvent(calendarEventId: string): Promise<void>;
  /** Removes what the app wrote. Resolves if the calendar no longer exists. */
  removeAllEvents(calendarId: string): Promise<void>;
}
