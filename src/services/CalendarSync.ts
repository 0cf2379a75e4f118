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
  /**
   * The entries that the app wrote, up to seven years before and after today. Entries that
   * the user added are omitted. Rejects if the calendar no longer exists.
   */
  listEntries(calendarId: string): Promise<CalendarEntry[]>;
  /**
   * Updates `calendarEventId`, or creates an entry if that is null or no longer exists.
   * Resolves to the entry's id. Rejects if the calendar no longer exists.
   */
  upsertEvent(
    calendarId: string,
    content: CalendarEntryContent,
    calendarEventId: string | null,
  ): Promise<string>;
  /** Resolves if the entry no longer exists. */
  removeEvent(calendarEventId: string): Promise<void>;
  /**
   * Removes the app's entries, and the calendar too unless the user added entries to it.
   * Resolves if the calendar no longer exists.
   */
  removeAllEvents(calendarId: string): Promise<void>;
}
