export const procedures = {
  choose: { title: 'What happened?', hint: 'Get its filings and dates' },
  groups: { leave: 'Parental leave', other: 'Other' },
  scopeNotes: {
    directors:
      'Only directors are paid, so childcare leave and work injuries, which apply to employees, are not listed',
    nobodyTitle: 'Nobody is paid yet',
    nobody:
      'Insurance filings begin once the company pays a director or an employee. Record the start of pay or a hire, and the other procedures appear.',
  },
  inProgress: 'In progress',
  finished: 'Finished',
  progress: '{{doneCount}} of {{totalCount}} done',
  finishedCount: '{{doneCount}}/{{totalCount}} done',
  noFilings: 'No filings',
  moreFilings_one: '{{count}} more',
  moreFilings_other: '{{count}} more',
  empty: {
    title: 'Most filings are due in 5 or 10 days',
    message:
      'When someone joins or leaves, choose it above and give the date. Each form, its office and its deadline appear here.',
  },
  types: {
    hire: {
      name: 'Hire',
      hint: 'You take on an employee or a director',
      recordTitle: 'Record a hire',
      dateLabel: 'Start date',
      dateHelp:
        'The first day of employment, including any probation, or a director’s first day in office',
    },
    separation: {
      name: 'Leaver',
      hint: 'An employee or a director leaves',
      recordTitle: 'Record a leaver',
      dateLabel: 'Leaving date',
      dateHelp:
        'The last day of employment (退職日), including paid leave. It may be after the last day worked',
    },
    payroll_start: {
      name: 'Start of pay',
      hint: 'The company pays someone for the first time',
      recordTitle: 'Record the start of pay',
      dateLabel: 'Start date',
      dateHelp:
        'The first day for which a director or an employee is paid, not the first pay day',
    },
    bonus: {
      name: 'Bonus',
      hint: 'You pay a bonus',
      recordTitle: 'Record a bonus',
      dateLabel: 'Pay day',
      dateHelp: 'If no bonus is paid, choose the day it was planned for',
    },
    remuneration_change: {
      name: 'Pay change',
      hint: 'Base pay, an allowance or a director’s pay changes',
      recordTitle: 'Record a pay change',
      dateLabel: 'First pay day at the new amount',
      dateHelp:
        'A report is needed if fixed pay changes and the three-month average moves two grades or more',
    },
    dependant_change: {
      name: 'Dependant change',
      hint: 'Someone gains or loses a dependant',
      recordTitle: 'Record a dependant change',
      dateLabel: 'Date of the change',
      dateHelp:
        'The day a family member joins or leaves the cover, such as a birth, a marriage or a new job',
    },
    maternity_leave: {
      name: 'Maternity leave',
      hint: 'Leave before and after a birth, for directors too',
      recordTitle: 'Record maternity leave',
      dateLabel: 'First day of leave',
      dateHelp:
        'Up to 42 days before the birth (98 for twins or more) and 56 days after',
    },
    childcare_leave: {
      name: 'Childcare leave',
      hint: 'An employee takes leave to care for a child',
      recordTitle: 'Record childcare leave',
      dateLabel: 'First day of leave',
      dateHelp: 'If it follows maternity leave, the day after that ends',
    },
    age_threshold: {
      name: 'Key birthday',
      hint: 'Someone turns 40, 65, 70 or 75',
      recordTitle: 'Record a key birthday',
      dateLabel: 'Birthday',
      dateHelp:
        'The birthday on which they turn this age, not their birth date',
    },
    office_change: {
      name: 'Move or new name',
      hint: 'The company’s address or name changes',
      recordTitle: 'Record a move or new name',
      dateLabel: 'Date of the change',
      dateHelp:
        'The day it changed, not the day it was registered. The tax office and local governments need their own notices',
    },
    work_injury: {
      name: 'Work injury',
      hint: 'An employee is off after an accident at work',
      recordTitle: 'Record a work injury',
      dateLabel: 'Date of the accident',
      dateHelp: 'This report is not needed if no day of work was missed',
    },
    custom: {
      name: 'Custom deadline',
      hint: 'Your own date, such as fixed-asset tax or a health check',
      recordTitle: 'Add a custom deadline',
      dateLabel: 'Due date',
      dateHelp: 'Used as you choose it, even on a weekend or holiday',
    },
  },
  questions: {
    joinsSocialInsurance: {
      label: 'Joins health insurance and pension',
      help: 'Anyone on three quarters of full-time hours or more; at larger companies, from 20 hours a week',
    },
    hasDependants: {
      label: 'Has dependants to cover',
      help: 'As a rule, a spouse, child or other relative earning under ¥1.3 million a year',
    },
    joinsEmploymentInsurance: {
      label: 'Joins employment insurance',
      help: 'Anyone on 20 hours a week or more for at least 31 days, except most students',
    },
    isFirstEmployee: {
      label: 'First employee',
      help: 'There are no other employees. Even one part-timer needs labour insurance',
    },
    hasSocialInsurance: {
      label: 'In health insurance and pension',
      help: 'You deduct the premiums from their pay',
    },
    hasEmploymentInsurance: {
      label: 'In employment insurance',
      help: 'Employees on 20 hours a week or more. Directors usually are not',
    },
    hasResidentTax: {
      label: 'Resident tax comes out of their pay',
      help: 'Turn this off if they pay it themselves',
    },
    isLastEmployee: {
      label: 'Last employee',
      help: 'No employees remain afterwards, not even part-timers',
    },
    isPaid: {
      label: 'A bonus is paid',
      help: 'Turn this off if nobody gets one in a bonus month registered with the pension office',
    },
    companyHasSocialInsurance: {
      label: 'Registered for health insurance and pension',
      help: 'Any company that pays a director or an employee',
    },
    companyHasLabourInsurance: {
      label: 'Registered for labour insurance',
      help: 'Any company with at least one employee',
    },
    companyHasEmploymentInsurance: {
      label: 'Someone is in employment insurance',
      help: 'Any company with an employee on 20 hours a week or more',
    },
    requiresImmediateReport: {
      label: 'Four or more days off, or a death',
      help: 'Turn this off for 1 to 3 days off, which are reported each quarter',
    },
  },
  form: {
    editTitle: 'Edit: {{name}}',
    personName: {
      label: 'Name (optional)',
      placeholder: 'e.g. Tanaka',
      help: 'Never shown in notifications, your calendar or the widget',
    },
    title: {
      label: 'Title',
      placeholder: 'e.g. Fixed-asset tax',
      help: 'Also shown in notifications, your calendar and the widget',
    },
    category: 'Category',
    endDate: {
      label: 'Last day of leave',
      help: 'If it is not settled, choose the planned day',
    },
    age: {
      label: 'Age they turn',
      option: '{{age}}',
      help: 'Care insurance changes at 40 and 65, the pension at 70 and health insurance at 75',
    },
    isDirector: {
      label: 'Joins as a director',
      help: 'A paid, full-time director, who needs no labour insurance filing',
    },
    employeeQuestions: {
      title: 'Questions about employees',
      hint: 'Skipped, as the company has no employees on this date',
    },
    hadEmployees:
      'The company’s settings say that it had employees before this date. If it did not, correct them to “Directors only” first, so that no labour insurance renewal is listed too early.',
    errors: {
      titleRequired: 'Enter a title',
      required: 'Choose a date for this',
      tooFar: 'Choose a date within {{years}} years of today',
      beforeStart: 'Choose a date on or after the first day of leave',
      summary: 'Check the marked fields',
    },
    submit: 'Add deadlines',
    submitCount_one: 'Add {{count}} deadline',
    submitCount_other: 'Add {{count}} deadlines',
    nothingToAdd: 'No deadlines to add',
    added_one: '{{count}} deadline added',
    added_other: '{{count}} deadlines added',
    saved: 'Procedure saved',
  },
  filings: {
    title: 'What to file',
    customTitle: 'Your deadline',
    needsValidDate: 'Correct the date above to see the deadlines',
    needsEndDate: 'Choose the last day of leave to see the deadlines',
    needsDate: 'Once the date is set, each deadline and its office appear here',
    none: 'These answers need no filing. Turn on any insurance that applies.',
    includesPayrollStart:
      'This is the first time the company pays anyone, so the start of pay is recorded too',
  },
  profileChange: {
    label: 'Update the company to match',
    help: 'Changes “Who is paid?”, and with it the monthly and yearly deadlines',
    from: 'From {{start}}',
    range: '{{start}} to {{end}}',
    showEvents: 'See which deadlines change',
    declined:
      'The company’s settings stay as they are, so its monthly and yearly deadlines may be wrong.',
    demotedHire:
      'This person starts before “{{title}}”, so the labour insurance registration moves here.',
    promotedHire:
      '“{{title}}” becomes the first employee, so the labour insurance registration is added there.',
  },
  detail: {
    title: 'Procedure',
    answers: 'What you recorded',
    edit: 'Edit procedure',
    delete: 'Delete this procedure',
    allDone: 'Everything for this procedure is done.',
    lateNote: '{{title}}: {{note}}',
    mismatch: {
      title: 'The company’s settings do not match',
      message:
        '“Who is paid?” does not reflect this procedure, so the monthly and yearly deadlines may be wrong.',
      action: 'Update the company',
    },
  },
  deletion: {
    title: 'Delete this procedure?',
    message_one:
      '“{{title}}” and its deadline are deleted, with any tick or memo. This can’t be undone.',
    message_other:
      '“{{title}}” and its {{count}} deadlines are deleted, with any ticks and memos. This can’t be undone.',
    includesPayrollStart: 'The start of pay recorded with it is deleted too',
    done: 'Procedure deleted',
  },
  missing: {
    title: 'This procedure no longer exists',
    message: 'The procedure or its company has been deleted',
    action: 'Back to the list',
  },
};
