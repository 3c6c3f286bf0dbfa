import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useFormats } from '@/lib/hooks/use-formats';
import { usePropertyNames } from '@/lib/hooks/use-properties';
import { useTenantList } from '@/lib/hooks/use-tenants';
import { sumOf } from '@/lib/rules/money';
import { lastDayOf } from '@/lib/rules/tenancy';
import { rent } from '@/lib/validations/fields';
import type { TenantFields } from '@/lib/validations/tenant';

/** Each room-mate starts with the whole property's rent, which would bill it twice. */
export function SharedRentHint() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const [propertyId = '', typedRent, leaseStart = ''] = useWatch<TenantFields>({
    name: ['propertyId', 'monthlyRent', 'leaseStart'],
  });
  const property = usePropertyNames().find(({ id }) => id === propertyId);
  const others = useTenantList({ propertyId, group: 'current' }).filter(
    (other) => (lastDayOf(other) ?? leaseStart) >= leaseStart,
  );
  const total =
    sumOf(others, (other) => other.monthlyRent) + (rent(money).safeParse(typedRent).data ?? 0);
  if (!property || others.length === 0 || total <= property.monthlyRent) return null;

  return (
    <Notice
      tone="warning"
      message={t('tenancy.rentsExceed', {
        total: money.format(total),
        rent: money.format(property.monthlyRent),
      })}
    />
  );
}
