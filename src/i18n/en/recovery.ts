export const recovery = {
  readFailed: {
    title: "Your data couldn't be opened",
    message:
      "Nothing has been changed. If trying again doesn't help, restart your phone.",
  },
  damaged: {
    title: "Some of your data can't be read",
    message:
      'Nothing has been changed. You can restore a backup, or continue with what can be read.',
  },
  newerFormat: {
    title: 'Update Kijitsu to continue',
    message:
      'Your data was saved by a newer version. Update the app from the store.',
  },
  partial: {
    action: 'Continue with what can be read',
    title: 'Continue with what can be read?',
    message:
      "Readable companies: {{names}}\nA year that can't be read is rebuilt with its deadlines open. A copy of the original data stays on this phone.",
    noCompany:
      'No company can be read, so you will start by adding one. A copy of the original data stays on this phone.',
    confirm: 'Continue',
  },
  renderError: {
    title: "This screen couldn't be shown",
    message: 'Your saved data is not affected.',
    action: 'Reopen',
  },
};
