export const onboarding = {
  eyebrow: 'For independent landlords',
  title: 'See who owes what.',
  message:
    'Rent, expenses and records in one place. No account, and everything stays on this device.',
  currency: 'Currency',
  taxYearStart: 'Tax year starts in',
  getStarted: 'Get started',
} as const;
