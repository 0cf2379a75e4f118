export const pro = {
  badge: 'Kijitsu Pro',
  storeNames: { ios: 'App Store', android: 'Google Play' },
  headlines: {
    general: {
      title: 'Stay ahead of every deadline',
      subtitle: 'Reminders, checklists and up to five companies',
    },
    companies: {
      title: 'All your companies in one place',
      subtitle: 'Pro holds up to five companies',
    },
    reminders: {
      title: 'Hear about it before it is due',
      subtitle: 'Pro reminds you from 30 days ahead to the day before',
    },
    checklist: {
      title: 'Know every step, miss none',
      subtitle: "Pro shows each deadline's full checklist",
    },
    export: {
      title: 'Your year, ready to hand over',
      subtitle: 'Pro exports the checklist as a PDF or CSV',
    },
    calendarSync: {
      title: 'Deadlines in your own calendar',
      subtitle: "Pro keeps your phone's calendar up to date",
    },
    widget: {
      title: 'See what is next at a glance',
      subtitle: 'Pro puts the days remaining on your home screen',
    },
    simulator: {
      title: 'Estimate as often as you like',
      subtitle: 'The free plan has one estimate a year',
    },
    pastYears: {
      title: 'Look back at any year',
      subtitle: 'Pro opens past years with their dates and memos',
    },
  },
  benefits: {
    companies: {
      title: 'Up to five companies',
      subtitle: 'One at a time or all together',
    },
    reminders: {
      title: 'Reminders',
      subtitle: '30, 14, 7, 3 and 1 day before',
    },
    checklist: {
      title: 'Checklists and export',
      subtitle: 'Every step in full, with PDF and CSV',
    },
    calendarSync: {
      title: 'Calendar sync',
      subtitle: "Deadlines in your phone's calendar",
    },
    widget: {
      title: 'Widget',
      subtitle: 'Days remaining on your home screen',
    },
    simulator: {
      title: 'Unlimited tax estimates',
      subtitle: 'The free plan has one a year',
    },
    pastYears: {
      title: 'Past years',
      subtitle: 'Look up when you filed, and your memos',
    },
  },
  singlePeriod: { day: 'day', week: 'week', month: 'month', year: 'year' },
  multiplePeriod: {
    day: '{{unitCount}} days',
    week: '{{unitCount}} weeks',
    month: '{{unitCount}} months',
    year: '{{unitCount}} years',
  },
  buy: 'Start for {{price}} / {{period}}',
  loadingPrice: 'Getting the price',
  purchasing: 'Waiting for the store',
  restoring: 'Checking your purchases',
  renewal:
    'Renews automatically. Cancel at any time in your {{storeName}} settings',
  restore: 'Restore purchase',
  terms: 'Terms',
  continue: 'Continue',
  unlocked: 'Pro is now on',
  restored: 'Your purchase is restored',
  notices: {
    alreadyPro: {
      title: 'You already have Pro',
      message: 'Every feature is ready to use.',
    },
    priceUnavailable: {
      title: "The price couldn't be loaded",
      message: 'Check your connection and try again.',
    },
    pending: {
      title: 'Waiting for approval',
      message:
        'Pro starts by itself once the payment is approved. You can close this screen.',
    },
    failed: {
      title: "The purchase didn't go through",
      message: 'Check your connection and payment method, then try again.',
    },
    timedOut: {
      title: "The store isn't answering",
      message:
        'If you have paid, Pro starts by itself as soon as the store confirms it.',
    },
    saveFailed: {
      title: "Your purchase couldn't be saved on this phone",
      message:
        'Free up some space, then choose Restore purchase. You will not be charged again.',
    },
    nothingToRestore: {
      title: 'No purchase to restore',
      message:
        'Check that you are signed in to the store account that you bought Pro with.',
    },
    restoreFailed: {
      title: "The store couldn't be reached",
      message: 'Check your connection and try again.',
    },
  },
  settings: {
    upgrade: 'Upgrade to Pro',
    plan: 'Your plan',
    active: 'Pro is active',
    manage: 'Manage subscription',
    manageHint: 'See the renewal date or cancel in {{storeName}}',
    manageFailed:
      "That page couldn't be opened. Open Subscriptions in the {{storeName}} app",
  },
  expiry: {
    title: 'Pro has ended, so reminders have stopped',
    message:
      'Calendar sync and the widget have stopped too. All your records are kept.',
    readOnly_one: 'Your second company is now read-only.',
    readOnly_other:
      'The {{count}} companies after your first are now read-only.',
    renew: 'Renew Pro',
    dismiss: 'Dismiss',
  },
};
