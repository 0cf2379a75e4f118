export const backup = {
  save: {
    title: 'Save a backup',
    never: "None yet. You'll need one to move to a new phone",
    last: 'Last backup: {{date}}',
    progress: 'Creating the file…',
    done: 'Backup exported. Keep a copy away from this phone',
  },
  restore: {
    title: 'Restore from a backup',
    hint: 'Replaces the records on this phone',
    reading: 'Checking the file…',
    warning:
      "The records and settings on this phone will be replaced. This can't be undone.",
    fileRecords: 'Backup of {{date}}',
    currentRecords: 'To be replaced on this phone',
    readOnly:
      'On the free plan, companies after the first are read-only. If you have Pro, restore your purchase in Settings',
    calendarSync: 'Turn calendar sync on again in Settings afterwards',
    confirm: 'Restore',
    replace: 'Replace and restore',
    chooseAnother: 'Choose another file',
    unchanged: 'Nothing on this phone has been changed',
    done: 'Backup restored',
  },
  counts: {
    done_one: '{{count}} done',
    done_other: '{{count}} done',
    memos_one: '{{count}} memo',
    memos_other: '{{count}} memos',
    procedures_one: '{{count}} procedure',
    procedures_other: '{{count}} procedures',
    runs: 'Tax estimates',
  },
  problems: {
    tooLarge: {
      title: 'This file is over {{max}} MB',
      message: 'Choose a file whose name begins with "kijitsu-backup".',
    },
    unreadable: {
      title: "This file couldn't be read",
      message:
        "It isn't UTF-8 text, or it couldn't be downloaded. Save the original backup to this phone and choose it again.",
    },
    empty: {
      title: 'This file is empty',
      message: 'Saving or downloading it may not have finished. Copy it again.',
    },
    truncated: {
      title: 'This file is cut off or damaged',
      message:
        'Copy it again from where you saved it, or choose another backup.',
    },
    otherFormat: {
      title: "This isn't a Kijitsu backup",
      message: 'Choose a file whose name begins with "kijitsu-backup".',
    },
    newerFormat: {
      title: 'This backup is from a newer version',
      message: 'Update Kijitsu from the store, then choose it again.',
    },
    invalidRecords: {
      title: 'This backup has invalid records',
      message:
        'It may have been edited after it was saved. Choose the original file or another backup.',
    },
    tooManyRecords: {
      title: 'This backup has too many records',
      message:
        'One company or year holds more than the app can store. Choose another backup.',
    },
  },
};
