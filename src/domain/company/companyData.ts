import type { TaxEvent } from '../events/taxEvent';
import type { FiscalYear } from '../fiscalYears/fiscalYear';
import type { Procedure } from '../procedures/procedure';
import type { Company } from './company';

/** A company with every record that belongs to it. */
export interface CompanyData {
  company: Company;
  procedures: Procedure[];
  /** Consecutive, oldest first. */
  fiscalYears: FiscalYear[];
  /** Ordered by `compareEvents`. */
  events: TaxEvent[];
  /** Events with user input that an edit removed. The input returns if the event is generated again. */
  removedEvents: TaxEvent[];
}
