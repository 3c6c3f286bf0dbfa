import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openReport } from '@/components/reports/open-report';
import { MoreButton } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/dialog';
import type { TenantDetails } from '@/lib/db/tenants';
import { useRemoveTenant } from '@/lib/hooks/use-tenants';
import { earlier, monthOf, monthRange } from '@/lib/rules/calendar';
import { useToday } from '@/lib/stores/today';

export function TenantActions({
  tenant,
  onDeleted,
}: {
  tenant: TenantDetails;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const today = useToday();
  const removeTenant = useRemoveTenant();

  const openStatement = () =>
    openReport({
      type: 'statement',
      tenantId: tenant.id,
      from: monthRange(monthOf(earlier(tenant.leaseStart, today))).from,
      to: monthRange(monthOf(today)).to,
    });

  const confirmDelete = () =>
    askToConfirm({
      title: t('tenants.deleteTitle', { name: tenant.fullName }),
      message: t('tenants.deleteMessage'),
      destructive: true,
      confirm: { label: t('common.delete'), onPress: () => removeTenant.run(tenant.id, onDeleted) },
    });

  return (
    <>
      <IconButton
        label={t('tenants.edit')}
        icon="create-outline"
        onPress={() => router.push(`/tenants/${tenant.id}/edit`)}
      />
      <MoreButton
        title={tenant.fullName}
        actions={[
          {
            label: t('reports.types.statement.title'),
            icon: 'document-text-outline',
            onPress: openStatement,
          },
          {
            label: t('tenants.openProperty'),
            icon: 'home-outline',
            onPress: () => router.push(`/properties/${tenant.propertyId}`),
          },
          {
            label: t('tenants.delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
    </>
  );
}
