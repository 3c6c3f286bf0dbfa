export const more = {
  subtitle: 'Everything else in your books',
  groups: { people: 'People and rent', figures: 'Figures', records: 'Records', app: 'App' },
  documents: 'Leases, receipts and policies',
  inspections: 'Condition, scores and photos',
  maintenance: 'Repairs and their progress',
  screening: 'Applicants and your checks',
  reminders: 'Rent days and lease ends',
  cashFlow: 'Income against expenses',
  performance: 'Occupancy, net income and yield',
  settings: 'Currency, appearance, subscription and backup',
  rent: 'Who has paid, month by month',
  tenants: 'Leases, balances and contact details',
} as const;
