export const articles = {
  about: {
    title: 'About Doorbook',
    sections: [
      {
        title: 'What it is for',
        text: 'Doorbook keeps the books of an independent landlord: properties, tenants, rent, expenses, documents, repairs and tax figures.',
      },
      {
        title: 'Where your books are',
        text: 'On this device and nowhere else. Make a backup from Settings now and then, and keep it somewhere safe.',
      },
      {
        title: 'Credits',
        text: 'Set in Inter and Space Grotesk, under the SIL Open Font License, with icons from Ionicons, under the MIT License.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        title: 'We collect nothing',
        text: 'Doorbook has no account, server, analytics, advertising or crash reporting. Your records and files stay on this device, and we never see them.',
      },
      {
        title: 'Purchases',
        text: 'The only connection the app makes is to the App Store or Google Play, to show prices and to check what you have bought. The store handles that under its own privacy policy, and gets none of your records.',
      },
      {
        title: "Your phone's own backup",
        text: "On an iPhone or iPad with iCloud Backup on, that backup includes Doorbook's records and attachments. You can leave Doorbook out in the iCloud settings. On Android, Doorbook is kept out of Google's cloud backup.",
      },
      {
        title: 'Files that you share',
        text: "A backup file holds every record, setting and attachment, tenants' details included. It is not encrypted, so anyone who has it can read it. Backups and reports go only where you send them.",
      },
      {
        title: 'Camera and photos',
        text: 'The camera is used only when you take a photo in Doorbook. Each photo that you attach is saved afresh, without its location.',
      },
      {
        title: 'Deleting',
        text: '"Delete all data" in Settings erases everything Doorbook holds on this device. Copies that you have shared or backed up are yours to delete.',
      },
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      {
        title: 'Using Doorbook',
        text: 'You may use Doorbook on your own devices, under the standard licence terms of the store that you got it from. Your records belong to you.',
      },
      {
        title: 'Subscriptions',
        text: 'Monthly and Yearly are charged to your store account, and renew unless you cancel at least 24 hours before the period ends. Lifetime is one payment. Cancellations and refunds are handled by the store.',
      },
      {
        title: 'If Pro ends',
        text: 'Nothing is deleted. You can still read and export your records, and keep the rent and expenses of every property up to date.',
      },
      {
        title: 'Your figures',
        text: 'Reports add up what you enter. They are not tax, legal or financial advice, so check them before you file.',
      },
      {
        title: 'Your responsibilities',
        text: "We hold no copy of your books and cannot recover them, so keep backups. You are responsible for handling tenants' and applicants' details as your local law requires.",
      },
    ],
  },
} as const;
