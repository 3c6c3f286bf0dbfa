export const more = {
  subtitle: 'Everything else in your books',
  groups: { people: 'People and rent', figures: 'Figures', app: 'App' },
  cashFlow: 'Income against expenses',
  performance: 'Occupancy, net income and yield',
  settings: 'Currency, appearance, subscription and backup',
  rent: 'Who has paid, month by month',
  tenants: 'Leases, balances and contact details',
} as const;
