import { getClosureReason, shiftDate, type Shift } from './businessDays';
import { bundledHolidayCalendar } from './holidayCalendar';

test.each<[string, Shift, string]>([
  ['2027-01-10', 'next', '2027-01-12'],
  ['2026-12-29', 'next', '2027-01-04'],
  ['2026-12-28', 'next', '2026-12-28'],
  ['2027-01-03', 'previous', '2026-12-28'],
  ['2027-01-31', 'none', '2027-01-31'],
])('%s with shift=%s is due on %s', (date, shift, expectedDue) => {
  expect(shiftDate(date, shift, bundledHolidayCalendar)).toBe(expectedDue);
});

test.each([
  ['2027-01-09', 'saturday'],
  ['2027-01-10', 'sunday'],
  ['2027-01-11', 'holiday'],
  ['2026-12-30', 'newYear'],
  ['2027-01-12', undefined],
])('the closure reason of %s is %s', (date, expectedType) => {
  expect(getClosureReason(date, bundledHolidayCalendar)?.type).toBe(
    expectedType,
  );
});
