import type {
  CalendarEntry,
  CalendarEntryContent,
  CalendarSync,
} from '../../src/services/CalendarSync';
import { PermissionDeniedError } from '../../src/services/PermissionDeniedError';
import type { PermissionState } from '../../src/services/ReminderScheduler';
import { FaultInjector } from './FaultInjector';

export interface FakeCalendar {
  title: string;
  /** Keyed by `calendarEventId`. */
  entries: Map<string, CalendarEntry>;
}

/** For a slow call that succeeds later, use the 'hang' mode and `faults.completeHungCalls()`. */
export class FakeCalendarSync implements CalendarSync {
  faults = new FaultInjector<CalendarSync>();
  permissionState: PermissionState = 'undetermined';
  /** The user's answer to the prompt, which appears only while the state is undetermined. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  /** The calendars that the app created, keyed by id. */
  calendars = new Map<string, FakeCalendar>();
  upsertCount = 0;
  private lastId = 0;

  requestPermission(): Promise<void> {
    return this.faults.runCall('requestPermission', () => {
      if (this.permissionState === 'undetermined') {
        this.permissionState = this.permissionAnswer;
      }
      this.assertPermission();
    });
  }

  ensureAppCalendar(
    _knownCalendarId: string | null,
    title: string,
  ): Promise<string> {
    return this.runPermittedCall('ensureAppCalendar', () => {
      const [existingId] = this.calendars.keys();
      if (existingId !== undefined) {
        return existingId;
      }
      const calendarId = `calendar-${++this.lastId}`;
      this.calendars.set(calendarId, { title, entries: new Map() });
      return calendarId;
    });
  }

  listEntries(calendarId: string): Promise<CalendarEntry[]> {
    return this.runPermittedCall('listEntries', () => [
      ...this.getCalendar(calendarId).entries.values(),
    ]);
  }

  upsertEvent(
    calendarId: string,
    { url, title, date }: CalendarEntryContent,
    knownEventId: string | null,
  ): Promise<string> {
    return this.runPermittedCall('upsertEvent', () => {
      const { entries } = this.getCalendar(calendarId);
      const calendarEventId =
        knownEventId !== null && entries.has(knownEventId)
          ? knownEventId
          : `entry-${++this.lastId}`;
      entries.set(calendarEventId, { calendarEventId, url, title, date });
      this.upsertCount += 1;
      return calendarEventId;
    });
  }

  removeEvent(calendarEventId: string): Promise<void> {
    return this.runPermittedCall('removeEvent', () =>
      this.deleteEntry(calendarEventId),
    );
  }

  removeAllEvents(calendarId: string): Promise<void> {
    return this.runPermittedCall('removeAllEvents', () => {
      this.calendars.delete(calendarId);
    });
  }

  /** The entries of every calendar, sorted by date. */
  getEntries(): CalendarEntry[] {
    return [...this.calendars.values()]
      .flatMap(calendar => [...calendar.entries.values()])
      .sort((first, second) => first.date.localeCompare(second.date));
  }

  /** Simulates the user deleting the app's calendar in the calendar app. */
  deleteCalendar(): void {
    this.calendars.clear();
  }

  /** Simulates the user deleting an entry in the calendar app. */
  deleteEntry(calendarEventId: string): void {
    this.calendars.forEach(({ entries }) => entries.delete(calendarEventId));
  }

  private runPermittedCall<Result>(
    method: keyof CalendarSync,
    operation: () => Result,
  ): Promise<Result> {
    return this.faults.runCall(method, () => {
      this.assertPermission();
      return operation();
    });
  }

  private assertPermission(): void {
    if (this.permissionState !== 'granted') {
      throw new PermissionDeniedError('calendar');
    }
  }

  private getCalendar(calendarId: string): FakeCalendar {
    const calendar = this.calendars.get(calendarId);
    if (!calendar) {
      throw new Error(`No calendar has calendarId=${calendarId}`);
    }
    return calendar;
  }
}
