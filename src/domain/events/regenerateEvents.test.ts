import {
  buildCompanyData,
  createContext,
  getEvent,
  withEventFields,
} from '../../../test/builders';
import type { CompanyData } from '../company/companyData';
import { applyCompanyEdit } from '../company/companyEdit';
import type { TaxProfile } from '../company/taxProfile';
import { createHolidayCalendar } from '../holidays/holidayCalendar';
import { refreshEvents } from './regenerateEvents';

const DONE = { status: 'done', doneAt: '2027-01-11T00:00:00.000Z' } as const;
const THIS_YEAR = '2026-04..2027-03';

function correctProfile(
  data: CompanyData,
  profileChanges: Partial<TaxProfile>,
): CompanyData {
  return applyCompanyEdit(
    data,
    { details: {}, profileChanges, effectiveFrom: null },
    createContext(),
  );
}

function listYearEnds(data: CompanyData): string[] {
  return data.fiscalYears.map(year => year.endDate);
}

describe('fiscal years', () => {
  test('exist from the one before setup through the next one', () => {
    expect(listYearEnds(buildCompanyData())).toEqual([
      '2026-03-31',
      '2027-03-31',
      '2028-03-31',
    ]);
  });

  test('none is skipped after a long absence', () => {
    const data = refreshEvents(buildCompanyData(), createContext('2030-05-01'));
    expect(listYearEnds(data)).toEqual(
      [2026, 2027, 2028, 2029, 2030, 2031, 2032].map(year => `${year}-03-31`),
    );
  });

  test('start at a future incorporation date', () => {
    const data = buildCompanyData({ incorporatedOn: '2027-06-01' });
    expect(listYearEnds(data)).toEqual(['2028-03-31', '2029-03-31']);
  });

  test('a final return belongs to the year that it reports on', () => {
    const event = getEvent(buildCompanyData(), 'corporate_final', THIS_YEAR);
    expect(event).toMatchObject({
      due: '2027-05-31',
      fiscalYearId: 'company-1:2026-04-01',
    });
  });

  test('a monthly payment belongs to the year that contains its original due date', () => {
    const event = getEvent(
      buildCompanyData(),
      'withholding_monthly',
      '2027-03',
    );
    expect(event.fiscalYearId).toBe('company-1:2027-04-01');
  });
});

describe('backfilling', () => {
  test.each([
    ['2027-01-12', false],
    ['2027-01-13', true],
  ])(
    'a payment due on 2027-01-12 at a company added on %s has isBackfilled=%s',
    (today, expected) => {
      expect(
        getEvent(buildCompanyData({ today }), 'withholding_monthly', '2026-12')
          .isBackfilled,
      ).toBe(expected);
    },
  );

  test('an event kept as overdue stays so through an edit', () => {
    const data = buildCompanyData();
    const { id } = getEvent(data, 'social_premium', '2026-11');
    const edited = correctProfile(
      withEventFields(data, id, { isBackfilled: false }),
      { hasEmployees: true },
    );
    expect(getEvent(edited, 'social_premium', '2026-11').isBackfilled).toBe(
      false,
    );
  });
});

describe('user input', () => {
  const data = buildCompanyData({ consumptionInterims: 11 });
  const interim = getEvent(data, 'consumption_interim', '2026-05');
  const withDoneInterim = withEventFields(data, interim.id, {
    ...DONE,
    memo: 'Paid',
  });

  test('a done event stays while its rule still applies', () => {
    const edited = correctProfile(withDoneInterim, { consumptionInterims: 1 });
    expect(getEvent(edited, 'consumption_interim', '2026-05').memo).toBe(
      'Paid',
    );
  });

  test('a done event goes when its rule no longer applies', () => {
    const edited = correctProfile(withDoneInterim, {
      consumptionStatus: 'exempt',
    });
    expect(
      edited.events.filter(event => event.category === 'consumption'),
    ).toEqual([]);
  });

  test('returns when a removing edit is reverted', () => {
    const removed = correctProfile(withDoneInterim, {
      consumptionStatus: 'exempt',
    });
    const reverted = correctProfile(removed, { consumptionStatus: 'taxable' });
    expect(getEvent(reverted, 'consumption_interim', '2026-05')).toMatchObject({
      ...DONE,
      memo: 'Paid',
    });
  });

  test('stays with an event whose date moves', () => {
    const input = {
      memo: 'Ask the accountant',
      completedSteps: [0, 2],
      reminderOffsets: [7 as const],
    };
    const { id } = getEvent(data, 'corporate_final', THIS_YEAR);
    const edited = correctProfile(withEventFields(data, id, input), {
      hasFilingExtension: true,
    });
    expect(getEvent(edited, 'corporate_final', THIS_YEAR)).toMatchObject({
      ...input,
      due: '2027-06-30',
    });
  });
});

describe('refreshEvents', () => {
  const data = buildCompanyData();
  const finalReturn = getEvent(data, 'corporate_final', THIS_YEAR);
  const holidays = createHolidayCalendar({
    formatVersion: 1,
    publishedOn: '2027-02-01',
    startDate: '2027-05-31',
    endDate: '2027-05-31',
    holidays: [
      { date: '2027-05-31', name: { ja: '臨時の休日', en: 'Special holiday' } },
    ],
  });

  test('returns the same object when nothing is outdated', () => {
    expect(refreshEvents(data, createContext())).toBe(data);
  });

  test('recomputes an open event that an older rules version generated', () => {
    const outdated = {
      ...withEventFields(data, finalReturn.id, { due: '2027-06-15' }),
      fiscalYears: data.fiscalYears.map(year => ({
        ...year,
        rulesVersion: '2025-12.1',
      })),
    };
    expect(
      getEvent(
        refreshEvents(outdated, createContext()),
        'corporate_final',
        THIS_YEAR,
      ).due,
    ).toBe('2027-05-31');
  });

  test('a new holiday table moves an open event', () => {
    const refreshed = refreshEvents(data, { ...createContext(), holidays });
    expect(getEvent(refreshed, 'corporate_final', THIS_YEAR).due).toBe(
      '2027-06-01',
    );
  });

  test('a new holiday table does not move a done event', () => {
    const refreshed = refreshEvents(
      withEventFields(data, finalReturn.id, DONE),
      { ...createContext(), holidays },
    );
    expect(getEvent(refreshed, 'corporate_final', THIS_YEAR).due).toBe(
      '2027-05-31',
    );
  });
});
