import { addYears } from 'date-fns/addYears';
import { addDays } from 'date-fns/addDays';
import type {
  AuthorizationStatus,
  Calendar,
  CalendarEventReadable,
  CalendarEventWritable,
  CalendarOptions,
} from 'react-native-calendar-events';
import { formatIsoDate, parseIsoDate } from '../../../src/domain/dates/isoDate';
import type { CalendarLibrary } from '../../../src/services/device/calendarEntries';
import type { Services } from '../../../src/services/Services';
import { FaultInjector } from '../FaultInjector';

export const DEFAULT_CALENDAR_ID = '1';

interface StoredEvent {
  id: string;
  calendarId: string;
  title: string;
  body: string;
  /** The days on which the calendar app shows the event. */
  firstDay: string;
  lastDay: string;
}

/** Mirrors react-native-calendar-events over EventKit or Android's calendar provider. */
export class FakeCalendarLibrary implements CalendarLibrary {
  faults = new FaultInjector<CalendarLibrary>();
  status: AuthorizationStatus = 'authorized';
  calendars: Calendar[] = [];
  events: StoredEvent[] = [];
  private lastId = 100;

  constructor(private platform: Services['platform']) {
    this.addCalendar({ id: DEFAULT_CALENDAR_ID });
  }

  addCalendar(fields: Partial<Calendar>): string {
    const calendar = {
      id: String(++this.lastId),
      title: 'Personal',
      type: 'com.google',
      source: 'Personal account',
      color: '#FF0000',
      isPrimary: false,
      allowsModifications: true,
      allowedAvailabilities: [],
      ...fields,
    };
    this.calendars.push(calendar);
    return calendar.id;
  }

  async checkPermissions() {
    return this.status;
  }

  async requestPermissions() {
    return this.status;
  }

  async findCalendars() {
    return [...this.calendars];
  }

  saveCalendar({ title, color, source }: CalendarOptions) {
    return this.faults.runCall('saveCalendar', () =>
      this.addCalendar({
        title,
        color,
        type: 'isLocalAccount' in source ? 'LOCAL' : source.type,
        source: this.platform === 'ios' ? 'iCloud' : source.name,
      }),
    );
  }

  async removeCalendar(calendarId: string) {
    this.calendars = this.calendars.filter(({ id }) => id !== calendarId);
    this.events = this.events.filter(event => event.calendarId !== calendarId);
    return true;
  }

  async findEventById(eventId: string) {
    const event = this.events.find(({ id }) => id === eventId);
    return event ? this.serializeEvent(event) : null;
  }

  async fetchAllEvents(start: string, end: string, calendarIds: string[] = []) {
    const fourYearsLater = addYears(new Date(start), 4).toISOString();
    const effectiveEnd =
      this.platform === 'ios' && fourYearsLater < end ? fourYearsLater : end;
    return this.events
      .filter(event => calendarIds.includes(event.calendarId))
      .map(event => this.serializeEvent(event))
      .filter(
        ({ startDate }) =>
          startDate < effectiveEnd &&
          addDays(new Date(startDate), 1).toISOString() >= start,
      );
  }

  saveEvent(title: string, details: CalendarEventWritable) {
    return this.faults.runCall('saveEvent', () => {
      const body =
        this.platform === 'ios' ? details.notes : details.description;
      const fields = { title, ...this.getShownDays(details) };
      if (details.id !== undefined) {
        const event = this.events.find(({ id }) => id === details.id);
        if (event) {
          Object.assign(event, fields, { body: body ?? event.body });
        } else if (this.platform === 'ios') {
          throw new Error(`No event has id=${details.id}`);
        }
        return details.id;
      }
      const id = String(++this.lastId);
      const calendarId =
        this.findCalendar(details.calendarId)?.id ?? DEFAULT_CALENDAR_ID;
      this.events.push({ id, calendarId, body: body ?? '', ...fields });
      return id;
    });
  }

  async removeEvent(eventId: string) {
    const eventCount = this.events.length;
    this.events = this.events.filter(({ id }) => id !== eventId);
    return this.events.length < eventCount;
  }

  private findCalendar(calendarId: string | undefined) {
    return this.calendars.find(({ id }) => id === calendarId);
  }

  /** EventKit keeps the local days of an all-day event; Android truncates both instants in UTC. */
  private getShownDays({
    startDate,
    endDate = startDate,
  }: CalendarEventWritable) {
    if (this.platform === 'ios') {
      return {
        firstDay: formatIsoDate(new Date(startDate)),
        lastDay: formatIsoDate(new Date(endDate)),
      };
    }
    const lastInstant = new Date(Date.parse(endDate.slice(0, 10)) - 1);
    return {
      firstDay: startDate.slice(0, 10),
      lastDay: lastInstant.toISOString().slice(0, 10),
    };
  }

  private serializeEvent(event: StoredEvent): CalendarEventReadable {
    const { id, title, body, firstDay } = event;
    const common = { id, title, calendar: this.findCalendar(event.calendarId) };
    return this.platform === 'ios'
      ? {
          ...common,
          notes: body,
          startDate: parseIsoDate(firstDay).toISOString(),
        }
      : {
          ...common,
          description: body,
          startDate: `${firstDay}T00:00:00.000Z`,
        };
  }
}
