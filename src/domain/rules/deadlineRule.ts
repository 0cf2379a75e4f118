import type { Company } from '../company/company';
import type { DateRange, IsoDate } from '../dates/isoDate';
import type { Period } from '../dates/period';
import type { Shift } from '../holidays/businessDays';
import type { Language } from '../language';
import type { Procedure } from '../procedures/procedure';
import type { Category, RuleKey } from './ruleKeys';

export interface Occurrence {
  period: Period;
  originalDue: IsoDate;
}

export interface GenerationScope extends DateRange {
  company: Company;
  /** The consecutive fiscal years from `startDate` through `endDate`. */
  years: DateRange[];
}

/** Lists a rule's occurrences. It may include some outside `scope`, which the generator drops. */
export type Recurrence = (scope: GenerationScope) => Occurrence[];

/** Returns the original due date for `procedure`, or null if the rule does not apply to it. */
export type ProcedureTrigger = (procedure: Procedure) => IsoDate | null;

export interface DeadlineRule {
  category: Category;
  /**
   * Omitted for a statutory rule. An advisory rule has no statutory date; an optional rule has
   * one that matters only to those who choose it.
   */
  kind?: 'advisory' | 'optional';
  shift: Shift;
  basis: Record<Language, string>;
  /** The first day of the filing window, as `MM-DD` in the year of the original due date. */
  opensOn?: string;
  recurrence?: Recurrence;
  triggers?: ProcedureTrigger[];
}

export type RuleTable = Partial<Record<RuleKey, DeadlineRule>>;
