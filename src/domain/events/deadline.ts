import { isInRange, type DateRange } from '../dates/isoDate';
import { getPeriodRange } from '../dates/period';
import { RULE_KEYS } from '../rules/ruleKeys';
import type { TaxEvent } from './taxEvent';

/** The part of an event that the rules determine. */
export type Deadline = Pick<
  TaxEvent,
  | 'id'
  | 'procedureId'
  | 'ruleKey'
  | 'category'
  | 'period'
  | 'originalDue'
  | 'due'
>;

/**
 * A corporate or consumption deadline belongs to the fiscal year that it reports on. Any other
 * belongs to the year that contains its original due date.
 */
export function findOwningYear<Year extends DateRange>(
  deadline: Deadline,
  years: Year[],
): Year | undefined {
  const reportsOnYear =
    deadline.procedureId === null &&
    (deadline.category === 'corporate' || deadline.category === 'consumption');
  const date = reportsOnYear
    ? getPeriodRange(deadline.period).endDate
    : deadline.originalDue;
  return years.find(year => isInRange(date, year));
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders by due date, then by position in the rule list, then by id. */
export function compareEvents(first: Deadline, second: Deadline): number {
  return (
    compareStrings(first.due, second.due) ||
    RULE_KEYS.indexOf(first.ruleKey) - RULE_KEYS.indexOf(second.ruleKey) ||
    compareStrings(first.id, second.id)
  );
}
