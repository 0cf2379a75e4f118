export const widget = {
  heading: 'Upcoming deadlines',
  messages: {
    locked: 'Widgets come with Kijitsu Pro',
    noCompany: 'Add your company to see deadlines',
    nothingDue: 'Nothing is due',
    openApp: 'Open Kijitsu to update',
  },
  guide: {
    title: 'Home screen widget',
    subtitle: 'See the days remaining at a glance',
    sizes: 'Small shows one deadline, medium three',
    steps: {
      ios: [
        'Touch and hold an empty part of the Home Screen.',
        'Tap Edit, then Add Widget. On an older iPhone, tap the + button.',
        'Find Kijitsu, choose a size and add it.',
      ],
      android: [
        'Touch and hold an empty part of the home screen.',
        'Tap Widgets and find Kijitsu.',
        'Touch and hold a size, then drag it into place.',
      ],
    },
    close: 'Got it',
  },
};
