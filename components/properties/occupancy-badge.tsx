import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { PropertySummary } from '@/lib/db/properties';

export function OccupancyBadge({ property }: { property: PropertySummary }) {
  const { t } = useTranslation();
  if (property.soldOn) return <Badge label={t('tenancy.sold')} />;
  return property.isOccupied ? (
    <Badge label={t('properties.occupied')} tone="success" />
  ) : (
    <Badge label={t('properties.vacant')} tone="warning" />
  );
}
