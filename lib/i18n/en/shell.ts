export const shell = {
  tabs: {
    dashboard: 'Dashboard',
    properties: 'Properties',
    expenses: 'Expenses',
    reports: 'Reports',
    more: 'More',
  },
  notFoundTitle: "That isn't here",
  notFoundMessage: 'It may have been deleted, or the link may be out of date.',
  goToDashboard: 'Go to Dashboard',
  failureTitle: "Doorbook couldn't open your records",
  failureMessage: 'Nothing has been changed or removed. {{cause}}',
  newerData: 'They were saved by a newer version of Doorbook. Update the app to open them.',
} as const;
