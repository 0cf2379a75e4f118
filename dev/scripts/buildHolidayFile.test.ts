import { readFileSync } from 'node:fs';
import { holidayFileSchema } from '../../src/domain/holidays/holidayFile';
import { parseHolidayFile } from '../../src/domain/holidays/parseHolidayFile';
import {
  buildHolidayFile,
  holidayTableSchema,
  type HolidayTable,
} from './buildHolidayFile';

const TODAY = '2027-02-01';

function buildFile(fields: Partial<HolidayTable>, publishedOn = TODAY) {
  const table = { startYear: 2027, endYear: 2027, ...fields };
  return buildHolidayFile(
    { addedHolidays: [], removedDates: [], ...table },
    publishedOn,
  );
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

test('the app accepts every bundled year from 2000 through 2050', () => {
  const file = buildFile({ startYear: 2000, endYear: 2050 }, '2049-02-01');

  expect(parseHolidayFile(JSON.stringify(file), '2049-02-01')).toEqual(file);
});

test('a removed date is left out', () => {
  const { holidays } = buildFile({ removedDates: ['2027-01-11'] });

  expect(holidays.slice(0, 2).map(({ date }) => date)).toEqual([
    '2027-01-01',
    '2027-02-11',
  ]);
});

test('a removed date that is no holiday is refused', () => {
  expect(() => buildFile({ removedDates: ['2027-01-12'] })).toThrow(
    'date=2027-01-12',
  );
});

test('the committed file is what `npm run holidays` writes from the committed table', () => {
  const file = holidayFileSchema.parse(readJson('dev/public/holidays.json'));
  const table = holidayTableSchema.parse(
    readJson('dev/scripts/holidayTable.json'),
  );

  expect(file).toEqual(buildHolidayFile(table, file.publishedOn));
});
