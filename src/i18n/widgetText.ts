import type { IsoDate } from '../domain/dates/isoDate';
import { getTiming, type TimingState } from '../domain/events/eventTiming';
import type { TaxEvent } from '../domain/events/taxEvent';
import { createEventUrl } from '../domain/links/appLinks';
import type { WidgetEvent, WidgetTone } from '../domain/widget/widgetData';
import type { ExternalText } from './externalText';

const TONES: Partial<Record<TimingState, WidgetTone>> = {
  overdue: 'overdue',
  pastTarget: 'soon',
  today: 'soon',
  soon: 'soon',
};

function splitCountdown(countdown: string) {
  const [, prefix = '', number = countdown, suffix = ''] =
    countdown.match(/^(\D*)(\d+)(.*)$/) ?? [];
  return {
    countdownPrefix: prefix,
    countdownNumber: number,
    countdownSuffix: suffix,
  };
}

/** `event` as the widgets show it on `date`. */
export function createWidgetEvent(
  text: ExternalText,
  event: TaxEvent,
  date: IsoDate,
): WidgetEvent {
  const timing = getTiming(event, date);
  const countdown = text.getCountdown(timing);
  return {
    title: text.getTitle(event),
    company: text.getCompanyName(event),
    shortDate: text.formatDate(event.due, 'compact'),
    longDate: text.formatDate(event.due, 'medium'),
    countdown,
    ...splitCountdown(countdown),
    tone: TONES[timing.state] ?? 'plain',
    category: event.category,
    url: createEventUrl(event.id),
  };
}
