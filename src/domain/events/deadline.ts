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

const RULE_INDEXES = new Map(
  RULE_KEYS.map((ruleKey, index) => [ruleKey, index]),
);

function getRuleIndex({ ruleKey }: Deadline): number {
  return RULE_INDEXES.get(ruleKey) ?? 0;
}

function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Orders by due date, then by position in the rule list, then by id. */
export function compareEvents(first: Deadline, second: Deadline): number {
  return (
    compareStrings(first.due, second.due) ||
    getRuleIndex(first) - getRuleIndex(second) ||
    compareStrings(first.id, second.id)
  );
}
