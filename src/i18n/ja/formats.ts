export const formats = {
  language: 'ja',
  /** date-fns patterns. */
  date: {
    compact: 'M/d',
    short: 'M/d（E）',
    shortWithYear: 'yyyy/M/d（E）',
    monthDay: 'M月d日',
    medium: 'M月d日（E）',
    mediumWithYear: 'yyyy年M月d日（E）',
    long: 'yyyy年M月d日',
    numeric: 'yyyy/M/d',
    weekday: '（E）',
    month: 'M月',
    yearMonth: 'yyyy年M月',
    fiscalYear: 'yyyy年M月期',
  },
  weekdays: ['日', '月', '火', '水', '木', '金', '土'],
  era: '（令和{{year}}年）',
  separator: '・',
};
