import type { CompanyData } from '../../domain/company/companyData';
import { isInRange, type IsoDate } from '../../domain/dates/isoDate';
import { getMonth, type MonthIndex } from '../../domain/dates/month';
import {
  getProgress,
  groupEvents,
  listEarlierYearEvents,
  listYearEvents,
  type Progress,
} from '../../domain/events/eventQueries';
import { isActionable } from '../../domain/events/eventTiming';
import type { TaxEvent } from '../../domain/events/taxEvent';
import type { FiscalYear } from '../../domain/fiscalYears/fiscalYear';
import type { Category } from '../../domain/rules/ruleKeys';

export const STATUS_FILTERS = ['open', 'done', 'all'] as const;

export interface ScheduleFilter {
  status: (typeof STATUS_FILTERS)[number];
  category: Category | null;
}

export const NO_FILTER: ScheduleFilter = { status: 'all', category: null };

export interface ScheduleSection {
  key: string;
  /** Null for the open events of earlier years. */
  month: MonthIndex | null;
  progress: Progress;
  data: TaxEvent[];
}

interface ScheduleOptions {
  companyData: CompanyData;
  year: FiscalYear;
  filter: ScheduleFilter;
  today: IsoDate;
  /** Events that stay listed although their status no longer matches the filter. */
  pinnedIds: string[];
}

/** Counts the leading months, before last month, in which nothing needs attention. */
function countSettledMonths(months: ScheduleSection[], today: IsoDate): number {
  const lastMonth = getMonth(today) - 1;
  const firstActiveIndex = months.findIndex(
    ({ month, data }) =>
      (month !== null && month >= lastMonth) ||
      data.some(event => isActionable(event, today)),
  );
  return Math.max(firstActiveIndex, 0);
}

export function buildSchedule({
  companyData,
  year,
  filter,
  today,
  pinnedIds,
}: ScheduleOptions) {
  const hasCategory = (event: TaxEvent) =>
    filter.category === null || event.category === filter.category;
  const hasStatus = (event: TaxEvent) =>
    filter.status === 'all' ||
    event.status === filter.status ||
    pinnedIds.includes(event.id);
  const isCurrentYear = isInRange(today, year);

  const yearEvents = listYearEvents(companyData, year).filter(hasCategory);
  const months = [...groupEvents(yearEvents, event => getMonth(event.due))]
    .map(([month, events]): ScheduleSection => ({
      key: String(month),
      month,
      progress: getProgress(events),
      data: events.filter(hasStatus),
    }))
    .filter(section => section.data.length > 0);

  const earlierEvents = isCurrentYear
    ? listEarlierYearEvents(companyData, year, today, pinnedIds)
        .filter(hasCategory)
        .filter(hasStatus)
    : [];
  const earlierYears: ScheduleSection[] =
    earlierEvents.length === 0
      ? []
      : [
          {
            key: 'earlier',
            month: null,
            progress: getProgress(earlierEvents),
            data: earlierEvents,
          },
        ];

  // The unfiltered list of the current year opens on the months that matter now.
  const canFold =
    isCurrentYear && filter.category === null && filter.status !== 'done';
  return {
    progress: getProgress(yearEvents),
    earlierYears,
    months,
    settledMonthCount: canFold ? countSettledMonths(months, today) : 0,
  };
}
