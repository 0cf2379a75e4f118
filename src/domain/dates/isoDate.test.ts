import { countDays, getTermEnd } from './isoDate';

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-05-01', 1, '2027-05-31'],
  ['2027-01-28', 1, '2027-02-27'],
  ['2028-01-30', 1, '2028-02-29'],
  ['2026-11-16', 2, '2027-01-15'],
  ['2027-04-01', 0, '2027-03-31'],
])(
  'a term from %s of %i months ends on %s',
  (firstDay, monthCount, expectedEnd) => {
    expect(getTermEnd(firstDay, monthCount)).toBe(expectedEnd);
  },
);

test('countDays is negative for a date in the past', () => {
  expect(countDays('2027-01-11', '2027-01-04')).toBe(-7);
});
