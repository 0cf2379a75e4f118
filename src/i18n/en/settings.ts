export const settings = {
  title: 'Settings',
  sections: {
    company: 'Company',
    notifications: 'Reminders and calendar',
    purchases: 'Apps and purchases',
    backup: 'Backup',
    about: 'About',
  },
  companyCount_one: '{{count}} company',
  companyCount_other: '{{count}} companies',
  companyCountOfLimit: '{{count}} of {{limit}}',
  language: {
    title: 'Language',
    ownName: 'English',
    device: "Follow the phone's setting",
  },
  holidays: {
    title: 'Holiday data',
    status: 'As of {{date}}, official through {{year}}',
  },
  law: 'Tax and insurance law',
  asOf: 'As of {{date}}',
  privacy: 'Privacy',
  terms: 'Terms of use',
  disclaimer:
    'Kijitsu shows the general deadlines that the law sets. If a notice from an office gives another date, follow the notice.',
};
