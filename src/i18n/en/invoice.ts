export const invoice = {
  appName: 'Invoicing app',
  installed: 'Installed',
  notInstalled: 'Not installed',
  create: 'Create an invoice',
  title: 'Use the invoicing app',
  subtitle: 'Opens our sister app, then brings you back.',
  missingSubtitle: "Our sister app isn't on this phone yet.",
  passCompany: 'Pass on company details',
  severalCompanies: 'One company is passed. Tap its name to change it',
  changeCompany: 'Change company',
  chooseCompany: 'Which company is invoicing?',
  fields: {
    companyName: 'Company',
    registrationNumber: 'Registration no.',
  },
  enterNumber: 'Enter',
  noNumber: 'Not entered',
  exempt:
    "An exempt company can't issue qualified invoices, so no registration number is passed.",
  privacy: 'Only these are passed, within this phone',
  nothingPassed: 'The invoicing app opens with nothing about your company.',
  storePrivacy: 'Nothing about your company goes to the store',
  features: {
    invoices: {
      title: 'Invoices on your phone',
      detail: 'Kijitsu keeps your deadlines; its sister app makes invoices',
    },
    prefill: {
      title: 'No typing twice',
      detail: 'Your name, tax status and registration number are filled in',
    },
    return: {
      title: 'Straight back here',
      detail: 'Carry on where you left off in Kijitsu',
    },
  },
  storeName: { ios: 'the App Store', android: 'Google Play' },
  checking: 'Looking for the app',
  checkAgain: 'Check again',
  openApp: 'Open the invoicing app',
  continue: 'Continue to the app',
  openStore: 'View on {{storeName}}',
  notices: {
    offline: {
      title: "You're offline",
      message: 'Connect to the internet to install the app.',
    },
    unknown: {
      title: "Couldn't check for the app",
      message: 'If you have it, you can still open it.',
    },
    openFailed: {
      title: "The app didn't open",
      message: 'Try again, or look for an update on {{storeName}}.',
    },
    storeFailed: {
      title: "The store didn't open",
      message: 'Try again, or search {{storeName}} for “{{appName}}”.',
    },
    newlyInstalled: {
      title: 'The app is installed',
      message: 'You can carry on and create your invoice.',
    },
  },
  created: 'Invoice created',
  eventNotFound: 'That deadline has been changed or removed',
};
