export const companies = {
  listTitle: 'Your companies',
  count_one: '{{count}} company',
  count_other: '{{count}} companies',
  add: 'Add a company',
  deleteLabel: 'Delete {{name}}',
  freeLimit: 'The free plan has one company. Pro holds up to {{limit}}',
  remaining_one: 'You can add {{count}} more company',
  remaining_other: 'You can add {{count}} more companies',
  atLimit: '{{limit}} companies is the limit. Delete one to add another',
  readOnly:
    'The free plan edits only your first company. The records of the others are all kept.',
  deletion: {
    title: 'Delete {{name}}?',
    message:
      "Its deadlines, reminders, calendar entries and earlier tax estimates are deleted, along with the records below. This can't be undone.",
    doneEvents: 'Done deadlines',
    memos: 'Memos',
    procedures: 'Procedures',
    lastCompany: 'This is your only company, so the app goes back to set-up.',
    confirm: 'Delete company',
    deleted: 'Company deleted',
  },
};
