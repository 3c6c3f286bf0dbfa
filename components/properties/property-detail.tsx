import { useTranslation } from 'react-i18next';

import { PropertyExpenses } from '@/components/expenses/property-expenses';
import { PropertyPayments } from '@/components/rent/property-payments';
import { PropertyTenants } from '@/components/tenants/property-tenants';
import { TitledCard } from '@/components/ui/card';
import { NotFound } from '@/components/ui/not-found';
import { Screen } from '@/components/ui/screen';
import type { DetailPaneProps } from '@/components/ui/split-view';
import { Text } from '@/components/ui/text';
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
      <PropertyFigures property={property} />
      {property.notes !== null && (
        <TitledCard title={t('common.notes')} icon="document-text-outline">
          <Text selectable>{property.notes}</Text>
        </TitledCard>
      )}
      <PropertyTenants propertyId={id} />
      <PropertyPayments propertyId={id} />
      <PropertyExpenses propertyId={id} />
    </Screen>
  );
}
