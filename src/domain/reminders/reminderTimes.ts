import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import type { CompanyData } from '../company/companyData';
import { parseIsoDate, type IsoDate } from '../dates/isoDate';
import { getJapanDate } from '../dates/japanTime';
import { groupEvents, listActionableEvents } from '../events/eventQueries';
import { isActionable } from '../events/eventTiming';
import {
  REMINDER_OFFSETS,
  type ReminderOffset,
  type TaxEvent,
} from '../events/taxEvent';
import type { Settings } from '../settings';

export type ReminderSettings = Pick<Settings, 'reminderOffsets' | 'notifyHour'>;

export interface Reminder {
  event: TaxEvent;
  offsetDays: ReminderOffset;
}

/** The reminders that fire at one instant and therefore share a notification. */
export interface ReminderTime {
  fireAt: Date;
  /** The soonest due first. Never empty. */
  reminders: Reminder[];
}

/** `notifyHour` is in the device's time zone. */
function getFireAt(
  due: IsoDate,
  offsetDays: ReminderOffset,
  notifyHour: number,
): Date {
  return setHours(subDays(parseIsoDate(due), offsetDays), notifyHour);
}

export function getEventOffsets(
  event: TaxEvent,
  settings: ReminderSettings,
): ReminderOffset[] {
  return event.reminderOffsets ?? settings.reminderOffsets;
}

/** The offsets at which `event` can still be reminded of, whether they are on or off. */
export function listAvailableOffsets(
  event: TaxEvent,
  notifyHour: number,
  now: Date,
): ReminderOffset[] {
  return isActionable(event, getJapanDate(now))
    ? REMINDER_OFFSETS.filter(
        offsetDays => getFireAt(event.due, offsetDays, notifyHour) > now,
      )
    : [];
}

/** Returns `offsets` with `offsetDays` on or off, in the order of `REMINDER_OFFSETS`. */
export function assignOffset(
  offsets: ReminderOffset[],
  offsetDays: ReminderOffset,
  isOn: boolean,
): ReminderOffset[] {
  return REMINDER_OFFSETS.filter(candidate =>
    candidate === offsetDays ? isOn : offsets.includes(candidate),
  );
}

/** Every instant after `now` at which a reminder fires, soonest first. */
export function listReminderTimes(
  companies: CompanyData[],
  settings: ReminderSettings,
  now: Date,
): ReminderTime[] {
  const today = getJapanDate(now);
  const upcomingEvents = listActionableEvents(companies, today).filter(
    ({ due }) => due >= today,
  );
  const timesByInstant = new Map<number, ReminderTime>();
  for (const [due, events] of groupEvents(upcomingEvents, event => event.due)) {
    for (const offsetDays of REMINDER_OFFSETS) {
      const fireAt = getFireAt(due, offsetDays, settings.notifyHour);
      const reminders = events
        .filter(event => getEventOffsets(event, settings).includes(offsetDays))
        .map(event => ({ event, offsetDays }));
      if (fireAt > now && reminders.length > 0) {
        const earlier = timesByInstant.get(fireAt.getTime())?.reminders ?? [];
        timesByInstant.set(fireAt.getTime(), {
          fireAt,
          reminders: [...earlier, ...reminders],
        });
      }
    }
  }
  return [...timesByInstant.values()].sort(
    (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
  );
}
