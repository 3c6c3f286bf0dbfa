export const reminders = {
  title: 'Reminders',
  subtitle: 'Sent around 9:00. Rent that is paid by then is skipped.',
  titles: { rent: 'Rent reminder', lease: 'Lease reminder', both: 'Rent and lease reminders' },
  bodies: { rent: 'Rent due: {{names}}', lease: 'Lease ending: {{names}}' },
  andMore: '{{names}} and {{count}} more',
  emptyTitle: 'No reminders coming',
  emptyMessage: 'Set a rent reminder day on a property, or a lease end on a tenant.',
  goToProperties: 'Go to Properties',
  refused: "Notifications are off for Doorbook, so reminders can't reach you.",
  notScheduled: "Reminders couldn't be scheduled. Doorbook tries again when you next open it.",
} as const;
