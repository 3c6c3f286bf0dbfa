import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkPaidButton } from '@/components/rent/mark-paid-button';
import { PaymentLine } from '@/components/rent/payment-line';
import {
  matchesFilter,
  type RentFilter,
  RentFilterChips,
  toRentFilter,
} from '@/components/rent/rent-filter';
import { RentTotalsCard } from '@/components/rent/rent-totals-card';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { MonthStepper } from '@/components/ui/stepper';
import { useMonthRent } from '@/lib/hooks/use-payments';
import { monthOf } from '@/lib/rules/calendar';
import { useToday } from '@/lib/stores/today';

const setFilter = (filter: RentFilter) => router.setParams({ filter });

export default function RentScreen() {
  const { t } = useTranslation();
  const filter = toRentFilter(useLocalSearchParams<{ filter?: string }>().filter);
  const [month, setMonth] = useState(monthOf(useToday()));
  const { totals, payments } = useMonthRent({ month });

  return (
    <ListScreen
      title={t('rent.title')}
      subtitle={t('rent.subtitle')}
      actions={
        <IconButton
          label={t('rent.record')}
          icon="add"
          look="primary"
          onPress={() => router.push('/payments/new')}
        />
      }
      items={payments.filter((payment) => matchesFilter(payment, filter))}
      renderItem={(payment) => (
        <Card>
          <PaymentLine
            payment={payment}
            title={payment.tenantName}
            caption={payment.propertyName}
          />
          {payment.status !== 'paid' && (
            <MarkPaidButton tenantId={payment.tenantId} name={payment.tenantName} />
          )}
        </Card>
      )}
      empty={
        payments.length > 0 ? (
          <EmptyState
            icon="funnel-outline"
            title={t('common.noMatches')}
            message={t('rent.noMatchesMessage')}
          />
        ) : (
          <EmptyState
            icon="cash-outline"
            title={t('rent.emptyTitle')}
            message={t('rent.emptyMessage')}
          />
        )
      }
    >
      <MonthStepper month={month} onChange={setMonth} />
      <RentTotalsCard month={month} totals={totals} onShow={setFilter} />
      <RentFilterChips payments={payments} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
