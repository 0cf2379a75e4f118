export const schedule = {
  statusLabel: 'Filter by status',
  statuses: { open: 'Open', done: 'Done', all: 'All' },
  categoryLabel: 'Filter by category',
  allCategories: 'All',
  earlierYears: 'Open from earlier years',
  monthProgress: '{{doneCount}}/{{totalCount}} done',
  showEarlierMonths_one: 'Show earlier months ({{count}})',
  showEarlierMonths_other: 'Show earlier months ({{count}})',
  finalReturn: '{{year}} return',
  empty: {
    title: 'Nothing due here',
    open: 'Everything in this filter is done',
    done: 'Deadlines that you tick appear here',
    all: 'This year has no deadline of this kind',
    action: 'Clear the filters',
  },
  emptyDay: {
    title: 'Nothing due here',
    message: 'Choose a day with a dot to see its deadlines',
  },
};
