import { countDays, getYear, type IsoDate } from '../dates/isoDate';
import { RULES } from '../rules/rules';
import type { TaxEvent } from './taxEvent';

const SOON_DAY_COUNT = 7;

export type TimingState =
  | 'done'
  | 'backfilled'
  | 'overdue'
  /** An advisory event whose date has passed. */
  | 'pastTarget'
  /** An optional event whose date has passed. */
  | 'closed'
  | 'today'
  | 'soon'
  | 'later';

export interface Timing {
  state: TimingState;
  /** Negative once the due date has passed. */
  daysRemaining: number;
}

type TimedEvent = Pick<TaxEvent, 'ruleKey' | 'due' | 'status' | 'isBackfilled'>;

function isClosed(event: TimedEvent, today: IsoDate): boolean {
  return event.due < today && RULES[event.ruleKey].kind === 'optional';
}

/** Whether the event still needs the user's attention: on Home, in reminders and in the widget. */
export function isActionable(event: TimedEvent, today: IsoDate): boolean {
  return (
    event.status === 'open' && !event.isBackfilled && !isClosed(event, today)
  );
}

/** The timing of a statutory due date. */
export function getDateTiming(due: IsoDate, today: IsoDate): Timing {
  const daysRemaining = countDays(today, due);
  if (daysRemaining <= 0) {
    return { state: daysRemaining < 0 ? 'overdue' : 'today', daysRemaining };
  }
  const state = daysRemaining <= SOON_DAY_COUNT ? 'soon' : 'later';
  return { state, daysRemaining };
}

export function getTiming(event: TimedEvent, today: IsoDate): Timing {
  const timing = getDateTiming(event.due, today);
  if (event.status === 'done') {
    return { ...timing, state: 'done' };
  }
  if (isClosed(event, today)) {
    return { ...timing, state: 'closed' };
  }
  if (event.isBackfilled) {
    return { ...timing, state: 'backfilled' };
  }
  if (timing.state === 'overdue' && RULES[event.ruleKey].kind === 'advisory') {
    return { ...timing, state: 'pastTarget' };
  }
  return timing;
}

/** The first day on which the event can be filed, or null if its rule has no filing window. */
export function getWindowStart(event: TaxEvent): IsoDate | null {
  const { opensOn } = RULES[event.ruleKey];
  return opensOn ? `${getYear(event.originalDue)}-${opensOn}` : null;
}

export function isLate({ state }: Timing): boolean {
  return state === 'overdue' || state === 'pastTarget' || state === 'closed';
}
