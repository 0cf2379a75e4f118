import fc from 'fast-check';
import {
  createDateArbitrary,
  profileArbitrary,
  profileChangesArbitrary,
} from '../../../test/arbitraries';
import {
  buildCompany,
  buildCompanyData,
  createContext,
} from '../../../test/builders';
import type { Company } from '../company/company';
import { applyProfileChanges } from '../company/profileHistory';
import { addDays, type DateRange } from '../dates/isoDate';
import { getMonth } from '../dates/month';
import { getPeriodRange } from '../dates/period';
import { listYearRanges } from '../fiscalYears/yearRanges';
import { getClosureReason } from '../holidays/businessDays';
import { bundledHolidayCalendar } from '../holidays/holidayCalendar';
import { RULES } from '../rules/rules';
import { generateDeadlines } from './generateDeadlines';
import { regenerateEvents } from './regenerateEvents';
import type { TaxEvent } from './taxEvent';

const RANGE = { startDate: '2025-01-01', endDate: '2029-12-31' };

const dateArbitrary = createDateArbitrary(RANGE.startDate, 1400);

function generateFor(
  company: Company,
  years: DateRange[] = listYearRanges(company, RANGE),
) {
  return generateDeadlines(company, [], years, bundledHolidayCalendar);
}

describe.each(Array.from({ length: 12 }, (_, index) => index + 1))(
  'yearEndMonth=%i',
  yearEndMonth => {
    const companyArbitrary = fc
      .tuple(
        profileArbitrary,
        fc.option(dateArbitrary, { freq: 2 }),
        fc.array(fc.tuple(profileChangesArbitrary, dateArbitrary), {
          maxLength: 3,
        }),
      )
      .map(([profile, incorporatedOn, edits]) =>
        edits.reduce(
          (company, [changes, date]) =>
            applyProfileChanges(company, changes, date),
          buildCompany({ ...profile, yearEndMonth, incorporatedOn }),
        ),
      );

    function checkCompanies(predicate: (company: Company) => void) {
      fc.assert(fc.property(companyArbitrary, predicate), {
        seed: yearEndMonth,
        numRuns: 12,
      });
    }

    test('fiscal years have no gap, no overlap and at most 12 months', () => {
      checkCompanies(company => {
        const years = listYearRanges(company, RANGE);
        expect(years.slice(1).map(year => year.startDate)).toEqual(
          years.slice(0, -1).map(year => addDays(year.endDate, 1)),
        );
        expect(
          years.filter(
            year => getMonth(year.endDate) - getMonth(year.startDate) > 11,
          ),
        ).toEqual([]);
      });
    });

    test('no event is lost or doubled across consecutive years', () => {
      checkCompanies(company => {
        const yearlyIds = listYearRanges(company, RANGE).flatMap(year =>
          generateFor(company, [year]).map(({ id }) => id),
        );
        const uniqueIds = new Set(generateFor(company).map(({ id }) => id));
        expect(yearlyIds.sort()).toEqual([...uniqueIds].sort());
      });
    });

    test('withholding payments cover each month once, under any changes of scheme', () => {
      checkCompanies(anyCompany => {
        const company = applyProfileChanges(
          { ...anyCompany, incorporatedOn: null },
          { hasWithholding: true },
          null,
        );
        const ranges = generateFor(company)
          .filter(({ category }) => category === 'withholding')
          .map(({ period }) => getPeriodRange(period))
          .sort((first, second) =>
            first.startDate.localeCompare(second.startDate),
          );
        expect(ranges.slice(1).map(range => range.startDate)).toEqual(
          ranges.slice(0, -1).map(range => addDays(range.endDate, 1)),
        );
      });
    });

    test('a shifted date is a business day', () => {
      checkCompanies(company => {
        const closedDeadlines = generateFor(company).filter(
          ({ ruleKey, due }) =>
            RULES[ruleKey].shift !== 'none' &&
            getClosureReason(due, bundledHolidayCalendar),
        );
        expect(closedDeadlines).toEqual([]);
      });
    });

    test('regeneration is idempotent and keeps ticks and memos', () => {
      checkCompanies(company => {
        const generated = buildCompanyData(company);
        const events = generated.events.map((event, index): TaxEvent => ({
          ...event,
          memo: `memo ${index}`,
          ...(index % 2 === 0 && { status: 'done', doneAt: company.createdAt }),
        }));
        const data = { ...generated, events };
        expect(regenerateEvents(data, createContext())).toEqual(data);
      });
    });
  },
);
