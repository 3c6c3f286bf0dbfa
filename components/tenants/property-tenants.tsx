import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/section';
import { useRowLimit } from '@/lib/hooks/use-row-limit';
import { useTenantList } from '@/lib/hooks/use-tenants';

import { TenantLine } from './tenant-line';

export function PropertyTenants({ propertyId, isSold }: { propertyId: string; isSold: boolean }) {
  const { t } = useTranslation();
  const tenants = useTenantList({ propertyId });
  const rowLimit = useRowLimit(5);
  const add = {
    label: t('tenants.add'),
    onPress: () => router.push({ pathname: '/tenants/new', params: { propertyId } }),
  };
  return (
    <Section
      title={t('tenants.title')}
      count={tenants.length}
      emptyText={t('tenants.noneInProperty')}
      add={isSold ? undefined : add}
      rowLimit={rowLimit}
    >
      {tenants.slice(0, rowLimit.limit).map((tenant) => (
        <TenantLine
          key={tenant.id}
          tenant={tenant}
          onPress={() => router.push(`/tenants/${tenant.id}`)}
        />
      ))}
    </Section>
  );
}
