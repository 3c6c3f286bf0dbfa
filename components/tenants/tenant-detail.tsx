import { useTranslation } from 'react-i18next';

import { CommunicationLog } from '@/components/notes/communication-log';
import { PermissionBanner } from '@/components/reminders/permission-banner';
import { TenantPayments } from '@/components/rent/tenant-payments';
import { TenancyOffers } from '@/components/tenancy/offers';
import { TitledCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { NotFound } from '@/components/ui/not-found';
import { Screen } from '@/components/ui/screen';
import type { DetailPaneProps } from '@/components/ui/split-view';
import { useFormats } from '@/lib/hooks/use-formats';
import { useTenantDetails } from '@/lib/hooks/use-tenants';

import { ContactCard } from './contact-card';
import { TenantActions } from './tenant-actions';
import { TenantOverview } from './tenant-overview';

export function TenantDetail({ id, onDeleted }: DetailPaneProps) {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const tenant = useTenantDetails(id);
  if (!tenant) return <NotFound />;
  const { leaseStart, leaseEnd, monthlyRent, deposit, depositRefunded, depositSettledOn } = tenant;

  return (
    <Screen actions={!tenant.deletedOn && <TenantActions tenant={tenant} onDeleted={onDeleted} />}>
      <TenantOverview tenant={tenant} />
      <TenancyOffers tenant={tenant} />
      {leaseEnd !== null && tenant.status !== 'former' && <PermissionBanner />}
      <TenantPayments tenantId={id} />
      {!tenant.deletedOn && <CommunicationLog tenantId={id} />}
      <TitledCard title={t('tenants.lease')} icon="key-outline">
        <Fact label={t('properties.property')} value={tenant.propertyName} />
        <Fact label={t('tenants.monthlyRent')} value={money.format(monthlyRent)} />
        <Fact label={t('tenants.leaseStart')} value={dates.day(leaseStart)} />
        <Fact
          label={t('tenants.leaseEnd')}
          value={leaseEnd ? dates.day(leaseEnd) : t('tenants.monthToMonth')}
        />
        {deposit !== null && <Fact label={t('tenants.deposit')} value={money.format(deposit)} />}
        {depositRefunded !== null && (
          <Fact label={t('tenancy.depositRefunded')} value={money.format(depositRefunded)} />
        )}
        <Fact
          label={t('tenancy.settledOn')}
          value={depositSettledOn && dates.day(depositSettledOn)}
        />
      </TitledCard>
      <ContactCard contact={tenant} />
    </Screen>
  );
}
