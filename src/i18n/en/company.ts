export const company = {
  onboarding: {
    tagline: 'A year of deadlines from your year-end month',
    privacy: 'No sign-up. Your data stays on this phone',
  },
  addTitle: 'Add a company',
  editTitle: 'Company settings',
  create: 'Create my deadlines',
  added: 'Company added',
  saved: 'Saved',
  futureProfile: 'These are the settings that apply from {{date}}.',
  name: {
    label: 'Company name',
    placeholder: 'e.g. Sample KK',
    errors: {
      required: 'Enter the company name',
      tooLong: 'Keep the name to {{max}} characters or fewer',
    },
  },
  yearEndMonth: {
    label: 'Year-end month',
    help: 'The last month of the fiscal year, set in your articles (定款)',
    error: 'Choose the year-end month',
  },
  consumptionStatus: {
    label: 'Consumption tax',
    help: 'Taxable if you registered for invoices, or sales two years ago passed ¥10 million',
    exempt: 'Exempt',
    taxable: 'Taxable',
  },
  consumptionInterims: {
    label: 'Interim consumption tax returns a year',
    options: { count0: 'None', count1: '1', count3: '3', count11: '11' },
    help: {
      count0:
        "None if last year's national consumption tax was ¥480,000 or less",
      count1:
        "One if last year's national consumption tax was over ¥480,000, up to ¥4 million",
      count3:
        "Three if last year's national consumption tax was over ¥4 million, up to ¥48 million",
      count11:
        "Eleven if last year's national consumption tax was over ¥48 million",
    },
  },
  payroll: {
    label: 'Who is paid?',
    options: {
      nobody: 'Nobody',
      directors: 'Directors only',
      employees: 'Employees too',
    },
    help: {
      nobody: "The company pays neither director's pay nor wages",
      directors:
        'Even one paid director means social insurance and a year-end adjustment',
      employees: 'Part-timers count. This adds the labour insurance deadlines',
    },
  },
  questions: {
    hasWithholding: {
      label: 'Does it pay fees or rent?',
      help: 'Such as fees to a tax accountant or freelancer, or office rent',
    },
    hasDepreciableAssets: {
      label: 'Does it own equipment?',
      help: 'Computers, machinery or fittings that cost ¥100,000 or more',
    },
  },
  switches: {
    withholdingSpecial: {
      label: 'Half-year withholding scheme',
      help: 'The tax office has approved paying twice a year (納期の特例)',
    },
    residentSpecial: {
      label: 'Half-year resident tax scheme',
      help: 'The municipality has approved paying twice a year',
    },
    hasCorporateInterim: {
      label: 'Interim corporate tax return',
      help: "Owed if last year's corporate tax was over about ¥200,000. Leave it on if unsure",
    },
    hasWithholding: {
      label: 'Withholding tax payments',
      help: 'Income tax that you deduct from pay and fees',
    },
    hasResidentTax: {
      label: 'Resident tax deducted from pay',
      help: 'You pay it to the municipality for your staff (特別徴収)',
    },
    hasDepreciableAssets: {
      label: 'Depreciable asset return',
      help: 'Computers, machinery and the like are declared each January',
    },
    hasFilingExtension: {
      label: 'Corporate tax filing extension',
      help: 'You applied for one more month to file. Payment is not extended',
    },
    hasConsumptionFilingExtension: {
      label: 'Consumption tax filing extension',
      help: 'You also filed the separate notice for consumption tax',
    },
    hasLabourInstalments: {
      label: 'Labour premium in instalments',
      help: 'Three payments (延納), for an estimated premium from ¥400,000, or ¥200,000 with one insurance',
    },
    hasLabourDirectDebit: {
      label: 'Labour premium by direct debit',
      help: 'Debits come later than the usual dates. The filing date stays the same',
    },
  },
  more: {
    label: 'More settings',
    help: 'Incorporation date, extensions, labour insurance, invoice number',
  },
  newCompany: {
    label: 'In its first or second year',
    help: 'Adds the start-up filings and the short first year',
    dateLabel: 'Incorporation date',
    dateHelp:
      'As registered. With capital of ¥10 million or more, a company owes consumption tax from its first year',
    dateError: 'Choose the incorporation date',
  },
  incorporatedOn: {
    label: 'Incorporation date (optional)',
    help: 'As registered. A new company gets its start-up filings and short first year',
    error: 'Choose a date no later than a year from today',
  },
  overtimeAgreementStartsOn: {
    label: 'Overtime agreement start (optional)',
    help: "The first day of your 36協定's term. It is filed again by the day before, every year",
    error: 'Choose a date within {{years}} years of today',
  },
  registrationNumber: {
    label: 'Invoice registration number (optional)',
    help: 'T and your 13-digit corporate number. It can be passed to the invoicing app',
    errors: {
      format: 'Enter T followed by 13 digits',
      checkDigit:
        'A digit is mistyped. Compare it with your registration notice',
    },
  },
  errors: {
    summary: 'Check the marked fields',
    answer: 'Choose yes or no',
  },
  review: {
    title: 'From when does this apply?',
    confirmTitle: 'Review the changes',
    options: {
      thisYear: 'This fiscal year',
      nextYear: 'Next fiscal year',
      month: 'A month I choose',
      start: 'It was wrong from the start',
    },
    fromDate: 'From {{date}}',
    monthHint: 'From {{date}}',
    startHint: 'Corrects earlier years too',
    confirm: 'Save these changes',
  },
  changes: {
    none: 'No deadline changes.',
    added: 'Added',
    removed: 'Removed',
    moved: 'New date',
    hasMemo: 'Has a memo',
    hasSteps: 'Steps ticked',
    showMore_one: 'Show {{count}} more',
    showMore_other: 'Show {{count}} more',
    inputWarning:
      'Some removed deadlines have a tick or a memo. Those come back if you change the setting back.',
  },
};
