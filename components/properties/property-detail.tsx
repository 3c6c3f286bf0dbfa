import { useTranslation } from 'react-i18next';

import { PropertyExpenses } from '@/components/expenses/property-expenses';
import { ProSections } from '@/components/pro-records/property-sections';
import { PermissionBanner } from '@/components/reminders/permission-banner';
import { PropertyPayments } from '@/components/rent/property-payments';
import { PropertyTenants } from '@/components/tenants/property-tenants';
import { NotFound } from '@/components/ui/not-found';
import { Screen } from '@/components/ui/screen';
import type { DetailPaneProps } from '@/components/ui/split-view';
import { TextCard } from '@/components/ui/text-card';
import { usePropertyDetails } from '@/lib/hooks/use-properties';
import { fullAddress } from '@/lib/rules/address';

import { OccupancyBadge } from './occupancy-badge';
import { PropertyActions } from './property-actions';
import { PropertyFigures } from './property-figures';

export function PropertyDetail({ id, onDeleted }: DetailPaneProps) {
  const { t } = useTranslation();
  const property = usePropertyDetails(id);
  if (!property) return <NotFound />;

  return (
    <Screen
      title={property.name}
      subtitle={fullAddress(property)}
      badge={<OccupancyBadge property={property} />}
      actions={<PropertyActions property={property} onDeleted={onDeleted} />}
    >
      {property.reminderDay !== null && <PermissionBanner />}
      <PropertyFigures property={property} />
      <TextCard title={t('common.notes')} text={property.notes} />
      <PropertyTenants propertyId={id} isSold={property.soldOn !== null} />
      <PropertyPayments propertyId={id} />
      <PropertyExpenses propertyId={id} />
      <ProSections propertyId={id} />
    </Screen>
  );
}
