export const more = {
  subtitle: 'Everything else in your books',
  groups: { people: 'People and rent' },
  rent: 'Who has paid, month by month',
  tenants: 'Leases, balances and contact details',
} as const;
