import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/ui/chips';
import type { PaymentSummary } from '@/lib/db/payments';
import { RENT_STATUSES } from '@/lib/rules/rent-status';

const STANDING_FILTERS = ['all', ...RENT_STATUSES] as const;

/** The rows behind the collected and pending figures, each of which spans several statuses. */
const FIGURE_FILTERS = ['collected', 'notYetLate'] as const;

const FILTERS = [...STANDING_FILTERS, ...FIGURE_FILTERS];

export type RentFilter = (typeof FILTERS)[number];

export const toRentFilter = (param: string | undefined) =>
  FILTERS.find((filter) => filter === param) ?? 'all';

export function matchesFilter({ status, amountPaid }: PaymentSummary, filter: RentFilter) {
  if (filter === 'collected') return amountPaid > 0;
  if (filter === 'notYetLate') return status === 'pending' || status === 'partial';
  return filter === 'all' || filter === status;
}

type Props = {
  payments: PaymentSummary[];
  value: RentFilter;
  onChange: (filter: RentFilter) => void;
};

export function RentFilterChips({ payments, value, onChange }: Props) {
  const { t } = useTranslation();
  const options = [...new Set([...STANDING_FILTERS, value])].map((filter) => ({
    value: filter,
    label: t(`rent.filters.${filter}`),
    count: payments.filter((payment) => matchesFilter(payment, filter)).length,
  }));
  return <Chips label={t('rent.filter')} options={options} value={value} onChange={onChange} />;
}
