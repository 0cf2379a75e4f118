export const simulator = {
  title: 'Tax simulator',
  amounts: {
    taxableIncome: {
      label: 'Taxable income',
      shortLabel: 'Income',
      help: 'Roughly pre-tax profit. For a loss, enter 0.',
    },
    sales: {
      label: 'Taxable sales',
      shortLabel: 'Sales',
      help: "The year's sales that carry consumption tax.",
    },
    purchases: {
      label: 'Taxable purchases',
      shortLabel: 'Purchases',
      help: 'Goods, expenses and equipment. Leave out salaries and insurance.',
    },
  },
  amountErrors: {
    empty: 'Enter an amount, or 0 if there is none',
    negative: "The amount can't be negative. Enter 0 instead",
    decimal: 'Enter whole yen, without a decimal point',
    notNumber: 'Enter the amount in digits, such as 1,200,000',
    tooLarge: 'Enter ¥1 trillion or less',
  },
  capital: {
    label: 'Paid-in capital',
    up_to_100m: 'Up to ¥100M',
    over_100m: 'Over ¥100M',
    upTo10m: 'Up to ¥10M',
    over10m: 'Over ¥10M, up to ¥100M',
    over10mQuestion: 'Capital exceeds ¥10M',
    over10mHelp:
      'This raises the per-capita levy. At exactly ¥10M, leave it off.',
  },
  taxIncluded: {
    label: 'Amounts include consumption tax',
    help: 'Turn this on if your sales and purchases are with tax.',
    shortLabel: 'Sales and purchases',
    included: 'With tax',
    excluded: 'Without tax',
  },
  form: {
    amountSection: "The year's figures",
    year: 'Fiscal year',
    exempt:
      "The company is exempt from consumption tax in this year, so sales and purchases aren't needed.",
    submit: 'Estimate my taxes',
  },
  allowance: {
    available: 'The free plan has one estimate a year. Yours is unused.',
    usedTitle: "You've used this year's free estimate",
    used: 'The next one comes on 1 January {{year}}. Pro has no limit.',
    lastResult: 'See the last result',
    upgrade: 'See Pro',
    confirmTitle: "Use this year's free estimate?",
    confirmMessage:
      'The free plan has one a year, and the next comes on 1 January {{year}}. Check the figures first.',
    confirm: 'Use it and estimate',
    cancel: 'Edit the figures',
  },
  history: {
    title: 'Earlier estimates',
    showAll: 'Show all {{runCount}}',
    limit:
      'The latest {{limit}} estimates across all companies are kept. A new one then replaces the oldest.',
    deletedCompany: 'Deleted company',
    emptyTitle: 'No estimates yet',
    emptyMessage: 'Each estimate that you run is kept here.',
    start: 'Go to the simulator',
  },
  result: {
    title: 'Your estimate',
    edit: 'Edit the figures',
    total: 'Estimated tax to pay',
    atLeast: 'At least {{amount}}',
    refundTitle: 'Estimated refund: {{amount}}',
    refund:
      "Purchases exceed sales, so consumption tax is refunded after you file. The total above doesn't deduct it.",
    refundAmount: 'Refund {{amount}}',
    exempt: 'Exempt',
    exemptTitle: 'Consumption tax',
    exemptMessage:
      'An exempt company pays no consumption tax and gets no refund.',
    excludedLevies: 'Added-value and capital levies',
    notIncluded: 'Not included',
    lowerBound:
      "With capital over ¥100M, enterprise tax also has added-value and capital levies. They need figures that this form doesn't ask for, so you will pay more than this total.",
    specialRateExpired:
      'The 15% rate on the first ¥8M ends with years that begin by 31 March 2027. No extension is known to be enacted, so this uses 19%.',
    shortYear:
      'This year is shorter than 12 months, so the rate bands, deductions and per-capita levy are prorated.',
    notice:
      'This is an estimate only. It assumes standard rates, all sales and purchases at 10%, and one office with up to 50 staff. Your municipality and tax credits change the real amount. Interim payments are not deducted.',
    conditions: 'What this is based on',
    company: 'Company',
    paymentDue: 'Payment due',
    estimatedPaymentDue: 'Estimated payment due',
    delete: 'Delete this estimate',
    deleted: 'Estimate deleted',
    deleteTitle: 'Delete this estimate?',
    deleteMessage: "This can't be undone.",
    deleteFreeMessage:
      "This can't be undone, and it doesn't give back a free estimate.",
  },
  groups: {
    corporate: { title: 'Corporate taxes', legend: 'Corporate' },
    local: { title: 'Local taxes', legend: 'Local' },
    consumption: {
      title: 'Consumption tax (standard method)',
      legend: 'Consumption',
    },
  },
  taxes: {
    corporate: 'Corporate tax',
    localCorporate: 'Local corporate tax',
    defence: 'Special defence corporate tax',
    inhabitant: 'Inhabitant tax, with the per-capita levy',
    enterprise: 'Enterprise tax',
    specialEnterprise: 'Special enterprise tax',
    nationalConsumption: 'National consumption tax',
    localConsumption: 'Local consumption tax',
  },
  terms: {
    income: 'Income',
    reducedRateIncome: 'Income at the reduced rate',
    corporateTax: 'On the corporate tax',
    corporateTaxAfterDeduction: 'On the corporate tax, after the deduction',
    prefectureLevy: 'Prefecture, on the corporate tax',
    municipalityLevy: 'Municipality, on the corporate tax',
    prefecturePerCapita: 'Prefecture, per-capita levy',
    municipalityPerCapita: 'Municipality, per-capita levy',
    enterpriseTax: 'On the enterprise tax',
    sales: 'Tax on sales',
    purchases: 'Credit for purchases',
    nationalConsumptionTax: 'On the national tax',
  },
};
