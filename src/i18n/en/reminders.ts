export const reminders = {
  title: 'Reminders',
  defaultsHint: 'Days before each deadline',
  offset: 'D-{{days}}',
  dayBefore: 'D-1',
  time: '{{hour}}:00',
  timeHint: 'Days before, at {{hour}}:00',
  hour: {
    title: 'Reminder time',
    note: "Whole hours only, in this phone's time zone",
  },
  unlock: 'Get reminders with Pro',
  none: {
    done: 'This is done, so there are no reminders',
    backfilled: 'Deadlines from before setup have no reminders',
    past: 'Every reminder time has passed',
  },
  off: {
    title: 'Notifications are off',
    message: "Allow them in your phone's settings to get reminders.",
  },
  notAsked: {
    title: 'Reminders need your permission',
    message: 'This phone will not remind you until you allow notifications.',
    action: 'Allow notifications',
  },
  outOfDate: {
    title: "Reminders aren't up to date",
    message: 'Your phone did not accept the latest changes.',
  },
  openSettings: "Open the phone's settings",
  openSettingsFailed: "Your phone's settings couldn't be opened",
  changeFailed: "The reminders couldn't be changed. Try again",
  titleWithKind: '{{title}} ({{kind}})',
  listSeparator: ', ',
  notification: {
    channelName: 'Deadline reminders',
    due: 'Due {{date}} ({{countdown}})',
    summary: '{{eventCount}} deadlines: {{companies}}',
    openApp: {
      title: 'Open Kijitsu to keep your reminders',
      body: 'A deadline is coming up. Opening the app sets the next reminders.',
    },
  },
  calendar: {
    title: 'Sync to calendar',
    destination: {
      ios: 'Writes to its own “Kijitsu” calendar, which iCloud may store',
      android: 'Writes to its own “Kijitsu” calendar on this phone',
    },
    progress: 'Adding deadlines: {{doneCount}} of {{totalCount}}',
    confirm: {
      title: 'Sync deadlines to your calendar?',
      message:
        'Kijitsu creates its own calendar. If this iPhone uses iCloud Calendar, the entries are stored in iCloud and appear on your other devices.',
      included: "Each deadline's title, date and company name",
      excluded: "Memos and people's names are never written",
      removal: 'Turning sync off removes the entries',
      action: 'Start syncing',
    },
    enabled: 'Your deadlines are in the calendar',
    denied:
      "Sync needs full calendar access. Allow it in your phone's settings",
    deniedAction: 'Settings',
    failed: "The calendar couldn't be synced. Try again",
    timedOut: 'The calendar is slow to respond. Kijitsu will finish later',
    removalFailed:
      "Sync is off, but the entries couldn't be removed yet. Kijitsu will try again",
    noAccess: {
      title: 'Calendar sync is paused',
      message: "Kijitsu doesn't have access to this phone's calendar.",
      action: 'Allow access',
    },
    outOfDate: {
      title: "The calendar isn't up to date",
      message: 'Kijitsu tries again the next time you open it.',
    },
  },
};
