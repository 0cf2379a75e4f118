export const detail = {
  title: 'Deadline',
  due: 'Due',
  originalDue: 'Original date',
  adjustedDue: 'Due',
  notShifted: 'Offices are closed on {{date}}, but this deadline does not move',
  provisional:
    "{{year}}'s holidays are not official yet, so this date is provisional",
  backfilled:
    'This was due before you added the company. Mark it as done if you dealt with it.',
  whatToDoNow: 'What to do now',
  reform: {
    tax: 'Tax reform (from {{month}})',
    insurance: 'Rule change (from {{month}})',
  },
  window: {
    label: 'Filing window',
    range: '{{start}}–{{end}}',
    open: 'Open now',
  },
  office: 'Where',
  basis: 'Basis',
  counting: 'How the date is counted',
  notes: 'Good to know',
  ifLate: 'If it is late',
  checklist: {
    title: 'Checklist',
    unlock_one: 'See {{count}} more step',
    unlock_other: 'See {{count}} more steps',
  },
  memo: {
    title: 'Memo',
    placeholder: 'Receipt number, amount and so on',
    tooLong: 'Shorten it to {{max}} characters to save it',
    saveFailed: "The memo isn't saved yet",
  },
  openProcedure: 'Open the procedure',
  markDone: 'Mark as done',
  reopen: 'Reopen',
  doneOn: 'Done on {{date}}',
  missing: {
    title: 'This deadline no longer applies',
    message: "The company's settings or a procedure have changed",
    action: 'Back to the list',
  },
};
