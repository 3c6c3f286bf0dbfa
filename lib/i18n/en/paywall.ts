export const paywall = {
  pro: 'Pro',
  eyebrow: 'Doorbook Pro',
  title: 'Room to grow.',
  message:
    'Free covers {{limit}} properties with their tenants, rent and expenses. Pro adds the rest.',
  benefits: [
    'Unlimited properties',
    'Tax summary',
    'Cash flow',
    'Performance',
    'Rent reminders',
    'Lease reminders',
    'Documents',
    'Inspections',
    'Maintenance',
    'Tenant screening',
  ],
  plans: {
    monthly: { name: 'Monthly', terms: 'Renews each month until you cancel' },
    yearly: { name: 'Yearly', terms: 'Renews each year until you cancel' },
    lifetime: { name: 'Lifetime', terms: 'One payment, no renewal' },
  },
  locked: 'Part of Pro',
  propertyLimit: 'Free covers {{limit}} properties. Pro has no limit.',
  pricesUnavailable: "The store's prices couldn't be loaded. It shows the price before you pay.",
  inProgress: 'Waiting for the store',
  renewal:
    'Your store account is charged. A subscription renews at the price shown unless you cancel it in the store at least 24 hours before the period ends.',
  subscriberWarning:
    "Buying Lifetime doesn't cancel your subscription. Cancel it in the store afterwards.",
  alreadyPro: 'You have Doorbook Pro, with nothing more to pay.',
  restore: 'Restore purchases',
  outcomes: {
    success: 'Welcome to Doorbook Pro.',
    restored: 'Doorbook Pro is restored.',
    nothingToRestore: 'This store account has no Doorbook purchase to restore.',
    cancelled: "Cancelled. You haven't been charged.",
    pending: 'Your purchase is pending. Pro unlocks as soon as it is approved.',
    network: "You're offline, try again",
    notAllowed:
      'Purchases are not allowed on this device. Check its store account and restrictions.',
    failed: "The store couldn't complete that. Try again later.",
  },
  readOnly: 'You can read, share and delete these. Adding and editing need Pro.',
  seePlans: 'See Pro plans',
} as const;
