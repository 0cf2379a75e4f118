export const exportTexts = {
  open: 'Export',
  title: 'Export the checklist',
  formatLabel: 'File format',
  formats: {
    pdf: {
      title: 'PDF',
      hint: 'An A4 checklist with steps and memos, to print or hand over',
      action: 'Export as PDF',
      progress: 'Creating the PDF…',
    },
    csv: {
      title: 'CSV',
      hint: 'One row per deadline, for Excel and other spreadsheets',
      action: 'Export as CSV',
      progress: 'Creating the CSV…',
    },
  },
  privacy: "The file includes your memos and people's names",
  failed: {
    title: "The file couldn't be exported",
    message: "Check your phone's free space and try again.",
  },
  personSuffix: ' ({{name}})',
  columns: {
    title: 'Title',
    due: 'Due',
    status: 'Status',
    memo: 'Memo',
    period: 'Period',
    category: 'Category',
    originalDue: 'Original due',
    doneOn: 'Done date',
  },
  document: {
    title: 'Deadline checklist',
    year: '{{name}} ({{range}})',
    doneOn: 'Done {{date}}',
    overdue: 'Overdue',
    originalDue: 'Originally {{date}}',
  },
};
