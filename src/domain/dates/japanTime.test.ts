import { getJapanDate, getMillisecondsUntilJapanMidnight } from './japanTime';

test.each([
  ['2027-01-11T14:59:59Z', '2027-01-11'],
  ['2027-01-11T15:00:00Z', '2027-01-12'],
])('the date in Japan at %s is %s', (instant, expectedDate) => {
  expect(getJapanDate(instant)).toBe(expectedDate);
});

test('the next midnight is a whole day away at midnight', () => {
  expect(
    getMillisecondsUntilJapanMidnight(new Date('2027-01-11T15:00:00Z')),
  ).toBe(86_400_000);
});
