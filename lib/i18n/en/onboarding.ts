export const onboarding = {
  eyebrow: 'For independent landlords',
  title: 'See who owes what.',
  message:
    'Rent, expenses and records in one place. No account, and everything stays on this device.',
  getStarted: 'Get started',
} as const;
