export const event = {
  categories: {
    corporate: 'Corporate',
    consumption: 'Consumption',
    withholding: 'Withholding',
    resident: 'Resident',
    social: 'Social',
    labour: 'Labour',
    annual: 'Annual',
  },
  kinds: { advisory: 'Target', optional: 'If it applies' },
  countdown: {
    remaining: 'D-{{days}}',
    today: 'Today',
    overdue_one: 'Overdue {{count}} day',
    overdue_other: 'Overdue {{count}} days',
    pastTarget: 'Past target',
    closed: 'Closed',
    backfilled: 'Before setup',
    done: 'Done',
  },
  period: {
    date: '{{date}}',
    month: '{{month}}',
    monthRange: '{{firstMonth}}–{{lastMonth}}',
    payYear: '{{year}} pay',
    year: '{{year}}',
  },
  closure: {
    saturday: 'a Saturday',
    sunday: 'a Sunday',
    newYear: 'in the New Year closure',
    holiday: { sentence: 'a holiday ({{name}})', brief: 'a holiday' },
  },
  shift: {
    sentence: {
      next: '{{date}} is {{reason}}, so the deadline moves to the next business day',
      previous:
        '{{date}} is {{reason}}, so the deadline is the business day before',
    },
    brief: {
      next: 'moved, as {{date}} is {{reason}}',
      previous: 'earlier, as {{date}} is {{reason}}',
    },
  },
  checkboxLabel: 'Done: {{title}} ({{date}})',
  markedDone: 'Marked as done',
  reopened: 'Marked as not done',
};
