import type { Calendar } from 'react-native-calendar-events';
import { publisher } from '../../constants/publisher';
import { lightColors } from '../../constants/theme';
import type { CalendarEntry, CalendarSync } from '../CalendarSync';
import type { Clock } from '../Clock';
import { PermissionDeniedError } from '../PermissionDeniedError';
import type { Services } from '../Services';
import {
  BODY_FIELDS,
  fetchCalendarEvents,
  getAllDayFields,
  parseEntry,
  type CalendarLibrary,
} from './calendarEntries';

const CALENDAR_COLOR = lightColors.primary;
/** Calendar apps on Android show this as the heading above the calendar. */
const ANDROID_ACCOUNT_NAME = 'Kijitsu';

interface CalendarSyncOptions {
  library: CalendarLibrary;
  platform: Services['platform'];
  clock: Clock;
}

export function createCalendarSync({
  library,
  platform,
  clock,
}: CalendarSyncOptions): CalendarSync {
  let lastOperation: Promise<unknown> = Promise.resolve();
  let createdCalendarId: string | null = null;

  /**
   * Runs one operation at a time. A retry after a timeout thus sees what the slow call
   * wrote, and creates no second calendar or entry.
   */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation.then(async () => {
      if ((await library.checkPermissions()) !== 'authorized') {
        throw new PermissionDeniedError('calendar');
      }
      return operation();
    });
    lastOperation = result.catch(() => {});
    return result;
  }

  /** Android reuses the id of a deleted calendar, so only the app's own account qualifies there. */
  async function listEligibleCalendars(): Promise<Calendar[]> {
    return (await library.findCalendars()).filter(calendar =>
      platform === 'android'
        ? calendar.type === 'LOCAL' && calendar.source === ANDROID_ACCOUNT_NAME
        : calendar.allowsModifications,
    );
  }

  async function hasCalendar(calendarId: string): Promise<boolean> {
    return (await listEligibleCalendars()).some(({ id }) => id === calendarId);
  }

  /** Given an unknown id, the library writes into the user's default calendar. */
  async function assertCalendarExists(calendarId: string): Promise<void> {
    if (!(await hasCalendar(calendarId))) {
      throw new Error(`No app calendar has calendarId=${calendarId}`);
    }
  }

  async function readCalendar(
    calendarId: string,
  ): Promise<{ entries: CalendarEntry[]; hasUserEvents: boolean }> {
    const events = await fetchCalendarEvents(
      library,
      calendarId,
      clock.getNow(),
    );
    const entries = events.flatMap(event => parseEntry(event, platform) ?? []);
    return { entries, hasUserEvents: entries.length < events.length };
  }

  /**
   * iOS records no owner, so it takes two of three marks: the title, the colour and the
   * app's entries. One alone could be found on a calendar of the user's.
   */
  async function wasCreatedByApp(
    calendar: Calendar,
    title: string,
  ): Promise<boolean> {
    const hasTitle = calendar.title === title;
    const hasColor = calendar.color === CALENDAR_COLOR;
    if (platform === 'android' || (hasTitle && hasColor)) {
      return true;
    }
    return (
      (hasTitle || hasColor) &&
      (await readCalendar(calendar.id)).entries.length > 0
    );
  }

  async function findAppCalendarId(
    knownCalendarId: string | null,
    title: string,
  ): Promise<string | null> {
    const calendars = await listEligibleCalendars();
    const knownCalendar =
      calendars.find(({ id }) => id === knownCalendarId) ??
      calendars.find(({ id }) => id === createdCalendarId);
    if (knownCalendar) {
      return knownCalendar.id;
    }
    for (const calendar of calendars) {
      if (await wasCreatedByApp(calendar, title)) {
        return calendar.id;
      }
    }
    return null;
  }

  async function createCalendar(title: string): Promise<string> {
    createdCalendarId = await library.saveCalendar({
      title,
      color: CALENDAR_COLOR,
      entityType: 'event',
      name: publisher.applicationId,
      accessLevel: 'owner',
      ownerAccount: ANDROID_ACCOUNT_NAME,
      source: { name: ANDROID_ACCOUNT_NAME, isLocalAccount: true },
    });
    return createdCalendarId;
  }

  async function findEntry(calendarEventId: string) {
    const event = await library.findEventById(calendarEventId);
    const entry = event && parseEntry(event, platform);
    return entry && { ...entry, calendarId: event.calendar?.id };
  }

  async function removeEntry(calendarEventId: string): Promise<void> {
    if (!(await library.removeEvent(calendarEventId))) {
      throw new Error(`Removing calendarEventId=${calendarEventId} failed`);
    }
  }

  return {
    async requestPermission() {
      if ((await library.requestPermissions()) !== 'authorized') {
        throw new PermissionDeniedError('calendar');
      }
    },

    ensureAppCalendar: (knownCalendarId, title) =>
      enqueueOperation(
        async () =>
          (await findAppCalendarId(knownCalendarId, title)) ??
          createCalendar(title),
      ),

    listEntries: calendarId =>
      enqueueOperation(async () => {
        await assertCalendarExists(calendarId);
        return (await readCalendar(calendarId)).entries;
      }),

    upsertEvent: (calendarId, { url, title, date }, calendarEventId) =>
      enqueueOperation(async () => {
        // On Android, updating a deleted event resolves without writing.
        const entry =
          calendarEventId === null ? null : await findEntry(calendarEventId);
        const isUpdate = entry?.calendarId === calendarId && entry.url === url;
        await assertCalendarExists(calendarId);
        return library.saveEvent(title, {
          calendarId,
          ...getAllDayFields(date, platform),
          // An update leaves the body alone, since the user may have added text to it.
          ...(isUpdate
            ? { id: entry.calendarEventId }
            : { [BODY_FIELDS[platform]]: url }),
        });
      }),

    removeEvent: calendarEventId =>
      enqueueOperation(async () => {
        if (await findEntry(calendarEventId)) {
          await removeEntry(calendarEventId);
        }
      }),

    removeAllEvents: calendarId =>
      enqueueOperation(async () => {
        if (!(await hasCalendar(calendarId))) {
          return;
        }
        const { entries, hasUserEvents } = await readCalendar(calendarId);
        if (hasUserEvents) {
          for (const { calendarEventId } of entries) {
            await removeEntry(calendarEventId);
          }
        } else if (!(await library.removeCalendar(calendarId))) {
          throw new Error(`Removing calendarId=${calendarId} failed`);
        }
      }),
  };
}
