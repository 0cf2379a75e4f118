import type { IsoDate } from '../domain/dates/isoDate';
import { getJapanDate } from '../domain/dates/japanTime';
import { groupEvents } from '../domain/events/eventQueries';
import { getDateTiming } from '../domain/events/eventTiming';
import type { TaxEvent } from '../domain/events/taxEvent';
import type { ReminderTime } from '../domain/reminders/reminderTimes';
import type { ExternalText } from './externalText';

export interface NotificationText {
  title: string;
  body: string;
}

/** `fireDate` is the date in Japan, so that the countdown agrees with the app's in any time zone. */
function describeDueDate(
  text: ExternalText,
  due: IsoDate,
  fireDate: IsoDate,
): string {
  return text.t('reminders.notification.due', {
    date: text.formatDate(due, 'short'),
    countdown: text.getCountdown(getDateTiming(due, fireDate)),
  });
}

/** Each due date on a line, followed by a line for each title that is due then. */
function listDeadlineLines(
  text: ExternalText,
  events: TaxEvent[],
  fireDate: IsoDate,
): string[] {
  const hasSeveralCompanies =
    new Set(events.map(event => event.companyId)).size > 1;
  const lines: string[] = [];
  for (const [due, dueEvents] of groupEvents(events, event => event.due)) {
    lines.push(describeDueDate(text, due, fireDate));
    const eventsByTitle = groupEvents(dueEvents, event => text.getTitle(event));
    for (const [title, titleEvents] of eventsByTitle) {
      lines.push(
        hasSeveralCompanies
          ? text.joinParts(title, text.listCompanyNames(titleEvents))
          : title,
      );
    }
  }
  return lines;
}

export function createNotificationText(
  text: ExternalText,
  { fireAt, reminders }: ReminderTime,
): NotificationText {
  const fireDate = getJapanDate(fireAt);
  const events = reminders.map(({ event }) => event);
  const [event] = events;
  if (event && events.length === 1) {
    return {
      title: text.getFullTitle(event),
      body: [
        describeDueDate(text, event.due, fireDate),
        text.getCompanyName(event),
      ].join('\n'),
    };
  }
  return {
    title: text.t('reminders.notification.summary', {
      eventCount: events.length,
      companies: text.listCompanyNames(events),
    }),
    body: listDeadlineLines(text, events, fireDate).join('\n'),
  };
}
