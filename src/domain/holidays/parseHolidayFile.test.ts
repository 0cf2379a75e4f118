import { addDays } from '../dates/isoDate';
import type { HolidayFile } from './holidayFile';
import { parseHolidayFile } from './parseHolidayFile';

const TODAY = '2027-02-01';

function listHolidays(firstDate: string, count: number, intervalDays: number) {
  return Array.from({ length: count }, (_, index) => ({
    date: addDays(firstDate, index * intervalDays),
    name: { ja: '祝日', en: 'Holiday' },
  }));
}

const VALID_FILE: HolidayFile = {
  formatVersion: 1,
  publishedOn: TODAY,
  startDate: '2027-01-01',
  endDate: '2027-12-31',
  holidays: listHolidays('2027-01-01', 16, 20),
};

function addHoliday(date: string) {
  return { holidays: [...VALID_FILE.holidays, ...listHolidays(date, 1, 1)] };
}

test('a plausible file is returned as it is', () => {
  expect(parseHolidayFile(JSON.stringify(VALID_FILE), TODAY)).toEqual(
    VALID_FILE,
  );
});

test.each<[string, object, string]>([
  ['an unknown format', { formatVersion: 2 }, 'formatVersion'],
  ['an impossible date', { publishedOn: '2027-02-30' }, 'publishedOn'],
  ['a future date', { publishedOn: '2027-02-02' }, 'is after today'],
  ['part of a year', { endDate: '2027-11-30' }, 'whole calendar years'],
  ['a reversed range', { startDate: '2028-01-01' }, 'whole calendar years'],
  ['an unannounced year', { endDate: '2029-12-31' }, 'cannot be official'],
  [
    'a year without holidays',
    { endDate: '2028-12-31' },
    'year=2028 has holidayCount=0',
  ],
  [
    'a holiday on every day',
    { holidays: listHolidays('2027-01-01', 365, 1) },
    'holidayCount=365',
  ],
  [
    'weeks of consecutive holidays',
    { holidays: listHolidays('2027-05-20', 16, 1) },
    'consecutive holidays',
  ],
  ['a repeated date', addHoliday('2027-01-01'), 'listed twice'],
  ['a date outside its range', addHoliday('2028-01-01'), 'is outside'],
])('a file with %s is rejected', (_, fields, expectedMessage) => {
  const json = JSON.stringify({ ...VALID_FILE, ...fields });

  expect(() => parseHolidayFile(json, TODAY)).toThrow(expectedMessage);
});
