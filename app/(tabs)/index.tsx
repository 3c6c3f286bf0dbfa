import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupNudge } from '@/components/backup/backup-nudge';
import { EndedLeases } from '@/components/dashboard/ended-leases';
import { LateTenants } from '@/components/dashboard/late-tenants';
import { LeaseEnds } from '@/components/dashboard/lease-ends';
import { MonthFigures } from '@/components/dashboard/month-figures';
import { QuickAddButton } from '@/components/dashboard/quick-add-button';
import { TwelveMonthChart } from '@/components/dashboard/twelve-month-chart';
import { useAddPropertyAction } from '@/components/properties/use-add-property-action';
import { RentTotalsCard } from '@/components/rent/rent-totals-card';
import { Columns } from '@/components/ui/columns';
import { EmptyState } from '@/components/ui/empty-state';
import { RiseIn } from '@/components/ui/motion';
import { Screen } from '@/components/ui/screen';
import { useDashboardFigures } from '@/lib/hooks/use-dashboard';
import { useFormats } from '@/lib/hooks/use-formats';
import { useCanUsePro } from '@/lib/stores/entitlement';

export default function DashboardScreen() {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const dashboard = useDashboardFigures();
  const addProperty = useAddPropertyAction();
  const canUsePro = useCanUsePro();
  const hasProperties = dashboard.properties.all > 0;

  return (
    <Screen
      isTab
      wide
      title={t('shell.tabs.dashboard')}
      subtitle={dates.month(dashboard.month)}
      actions={hasProperties && <QuickAddButton />}
    >
      {!hasProperties && (
        <EmptyState
          icon="home-outline"
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
          action={addProperty}
        />
      )}
      <Columns
        first={
          <>
            <RiseIn order={0}>
              <RentTotalsCard
                month={dashboard.month}
                totals={dashboard.rent}
                onShow={(filter) => router.push({ pathname: '/rent', params: { filter } })}
              />
            </RiseIn>
            {hasProperties && (
              <RiseIn order={1}>
                <LateTenants tenants={dashboard.lateTenants} />
              </RiseIn>
            )}
            <EndedLeases tenants={dashboard.endedLeases} />
            {hasProperties && <BackupNudge />}
          </>
        }
        second={
          <>
            <RiseIn order={2}>
              <MonthFigures dashboard={dashboard} />
            </RiseIn>
            {hasProperties && canUsePro && (
              <RiseIn order={3}>
                <TwelveMonthChart />
              </RiseIn>
            )}
            {hasProperties && (
              <RiseIn order={4}>
                <LeaseEnds tenants={dashboard.leaseEnds} />
              </RiseIn>
            )}
          </>
        }
      />
    </Screen>
  );
}
