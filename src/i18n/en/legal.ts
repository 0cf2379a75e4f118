export const legal = {
  terms: {
    summary:
      'Kijitsu helps you keep track of deadlines. Filing and paying remain your responsibility.',
    sections: [
      {
        title: 'What Kijitsu does',
        paragraphs: [
          'Kijitsu works out general tax and insurance deadlines from what you enter and from the law as of the date shown in Settings. It files nothing, pays nothing and gives no advice on your own case.',
          'The law can change, and an office can set or extend a deadline for you. If a notice gives another date, follow the notice. Tax estimates are rough and are not for use on a return.',
        ],
      },
      {
        title: 'Kijitsu Pro subscription',
        paragraphs: [
          'Pro is a subscription sold through the App Store or Google Play. The price and period are shown before you buy, and your store account is charged when you confirm.',
          'It renews automatically for the same period until you cancel. To avoid the next charge, cancel in your store account at least 24 hours before the period ends. Deleting the app does not cancel it.',
          "After you cancel, Pro lasts until the paid period ends. Refunds follow the store's own rules.",
        ],
      },
      {
        title: 'When Pro ends',
        paragraphs: [
          'Reminders, calendar sync and the other Pro features stop, and the calendar entries that Kijitsu made are removed. Your first company stays editable and the others become read-only. No record is deleted, and renewing brings everything back.',
        ],
      },
      {
        title: 'Reminders',
        paragraphs: [
          "Your phone delivers reminders, and its notification or battery settings can delay or block them. It holds only a limited number at a time, so open Kijitsu now and then to keep them coming. Don't rely on reminders alone.",
        ],
      },
      {
        title: 'Your records',
        paragraphs: [
          "Your records are kept on this phone and are not part of the phone's own backup. If you delete the app or lose the phone, only a backup file that you saved from Settings can bring them back.",
        ],
      },
      {
        title: 'Contact',
        paragraphs: [
          "Use the developer's contact details on Kijitsu's page in the store.",
        ],
      },
    ],
  },
  privacy: {
    summary:
      'No account, no ads, no tracking. What you enter is never sent to the developer.',
    sections: [
      {
        title: 'What is stored',
        paragraphs: [
          "Companies, deadlines, memos, procedures with any names in them, tax estimates, settings and whether you have Pro are stored in the app on this phone. They are left out of the phone's own backup.",
        ],
      },
      {
        title: 'When the app goes online',
        paragraphs: [
          'It asks the App Store or Google Play for the price and your subscription status, and to make or restore a purchase. The store handles payment, and Kijitsu never sees your payment details.',
          'At most once a day it may download the latest list of national holidays. The request carries none of your records. As with any download, the server can see your IP address.',
        ],
      },
      {
        title: 'Reminders, widget and calendar',
        paragraphs: [
          "These show company names, deadline titles and dates, which other people may see on your lock screen or home screen. They never show memos or the people's names in procedures.",
          "Calendar sync writes to Kijitsu's own calendar. On an iPhone that calendar can be stored in iCloud, so its entries can reach your other devices. Turning sync off removes them.",
        ],
      },
      {
        title: 'What you choose to share',
        paragraphs: [
          "PDF, CSV and backup files can contain memos and people's names, and are not encrypted. They go only where you send them.",
          'The invoicing app receives your company name, consumption tax status and registration number only after you confirm. You can choose to pass nothing.',
        ],
      },
      {
        title: 'Deleting your data',
        paragraphs: [
          'Deleting a company removes its deadlines, memos, procedures, reminders and calendar entries. Deleting the app removes everything that it stores. Turn calendar sync off first, or its entries stay in your calendar. Files that you exported stay where you saved them.',
        ],
      },
    ],
  },
};
