export const more = {
  subtitle: 'Everything else in your books',
  groups: { people: 'People and rent', app: 'App' },
  settings: 'Currency, appearance, subscription and backup',
  rent: 'Who has paid, month by month',
  tenants: 'Leases, balances and contact details',
} as const;
