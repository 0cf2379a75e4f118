import type calendarEvents from 'react-native-calendar-events';
import type { CalendarEventReadable } from 'react-native-calendar-events';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { publisher } from '../../constants/publisher';
import {
  addDays,
  formatIsoDate,
  parseIsoDate,
  type IsoDate,
} from '../../domain/dates/isoDate';
import type { CalendarEntry } from '../CalendarSync';
import type { Services } from '../Services';

export type CalendarLibrary = Omit<typeof calendarEvents, 'prototype'>;

type Platform = Services['platform'];

/** iOS silently truncates a query to four years. Four such spans cover seven years either side. */
const QUERY_SPAN_DAYS = 1300;
const QUERY_SPAN_INDEXES = [-2, -1, 0, 1];

const EVENT_URL_PATTERN = new RegExp(`^${publisher.urlScheme}://events/\\S+`);

/** The field of an event that holds its body text. */
export const BODY_FIELDS = { ios: 'notes', android: 'description' } as const;

/**
 * iOS takes an all-day event's first and last day in the phone's time zone. Android takes
 * UTC midnights, and its end is exclusive.
 */
export function getAllDayFields(date: IsoDate, platform: Platform) {
  if (platform === 'ios') {
    const localMidnight = parseIsoDate(date).toISOString();
    return { allDay: true, startDate: localMidnight, endDate: localMidnight };
  }
  return {
    allDay: true,
    startDate: `${date}T00:00:00.000Z`,
    endDate: `${addDays(date, 1)}T00:00:00.000Z`,
    timeZone: 'UTC',
    endTimeZone: 'UTC',
    availability: 'free',
  };
}

/** Returns null for an event that the app did not write: one whose body starts with no event link. */
export function parseEntry(
  event: CalendarEventReadable,
  platform: Platform,
): CalendarEntry | null {
  const url = event[BODY_FIELDS[platform]]?.match(EVENT_URL_PATTERN)?.[0];
  if (url === undefined) {
    return null;
  }
  const date =
    platform === 'ios'
      ? formatIsoDate(new Date(event.startDate))
      : event.startDate.slice(0, 10);
  return { calendarEventId: event.id, url, title: event.title, date };
}

/** Returns each event of the calendar once, the user's own included. */
export async function fetchCalendarEvents(
  library: CalendarLibrary,
  calendarId: string,
  now: Date,
): Promise<CalendarEventReadable[]> {
  const getSpanStart = (index: number) =>
    addDaysToDate(now, index * QUERY_SPAN_DAYS).toISOString();
  const eventsById = new Map<string, CalendarEventReadable>();
  for (const index of QUERY_SPAN_INDEXES) {
    const events = await library.fetchAllEvents(
      getSpanStart(index),
      getSpanStart(index + 1),
      [calendarId],
    );
    // iOS searches every calendar if calendarId has just been deleted.
    events
      .filter(event => event.calendar?.id === calendarId)
      .forEach(event => eventsById.set(event.id, event));
  }
  return [...eventsById.values()];
}
