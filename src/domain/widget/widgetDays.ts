import type { CompanyData } from '../company/companyData';
import { addDays, type IsoDate } from '../dates/isoDate';
import { listActionableEvents } from '../events/eventQueries';
import { isActionable } from '../events/eventTiming';
import type { TaxEvent } from '../events/taxEvent';
import { MAX_WIDGET_EVENT_COUNT, WIDGET_SNAPSHOT_COUNT } from './widgetData';

export interface WidgetDay {
  date: IsoDate;
  /** The first rows that Home would show on `date` if nothing were marked done until then. */
  events: TaxEvent[];
}

function listFirstEvents(sortedEvents: TaxEvent[], date: IsoDate): TaxEvent[] {
  const events: TaxEvent[] = [];
  for (const event of sortedEvents) {
    if (events.length === MAX_WIDGET_EVENT_COUNT) {
      break;
    }
    if (isActionable(event, date)) {
      events.push(event);
    }
  }
  return events;
}

/** One for each of `WIDGET_SNAPSHOT_COUNT` days from `today`. */
export function listWidgetDays(
  companies: CompanyData[],
  today: IsoDate,
): WidgetDay[] {
  const sortedEvents = listActionableEvents(companies, today);
  return Array.from({ length: WIDGET_SNAPSHOT_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    return { date, events: listFirstEvents(sortedEvents, date) };
  });
}
