export const formats = {
  language: 'en',
  /** date-fns patterns. */
  date: {
    compact: 'd MMM',
    short: 'E d MMM',
    shortWithYear: 'E d MMM yyyy',
    monthDay: 'd MMMM',
    medium: 'E d MMM',
    mediumWithYear: 'E d MMM yyyy',
    long: 'd MMMM yyyy',
    numeric: 'd MMM yyyy',
    weekday: ' (E)',
    month: 'MMM',
    yearMonth: 'MMMM yyyy',
    fiscalYear: "'FY' MMM yyyy",
  },
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  era: ' (Reiwa {{year}})',
  separator: ' · ',
};
