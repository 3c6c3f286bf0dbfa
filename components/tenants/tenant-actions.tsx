import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openReport } from '@/components/reports/open-report';
import { askToConfirm, askToDelete } from '@/components/ui/dialog';
import { RecordActions } from '@/components/ui/record-actions';
import type { TenantDetails } from '@/lib/db/tenants';
import { useMissingMonths, useUndoDepositSettlement } from '@/lib/hooks/use-tenancy';
import { useDeleteTenant } from '@/lib/hooks/use-tenants';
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
  const missing = useMissingMonths(tenant);
  const undoDeposit = useUndoDepositSettlement();
  const deleteTenant = useDeleteTenant();

  const openStatement = () =>
    openReport({
      type: 'statement',
      tenantId: tenant.id,
      from: monthRange(monthOf(earlier(tenant.leaseStart, today))).from,
      to: monthRange(monthOf(today)).to,
    });

  const confirmUndoDeposit = () =>
    askToConfirm({
      title: t('tenancy.undoDepositTitle'),
      message: t('tenancy.undoDepositMessage'),
      confirm: { label: t('common.undo'), onPress: () => undoDeposit.run(tenant.id) },
    });

  const confirmDelete = () =>
    askToDelete({
      title: t('tenants.deleteTitle', { name: tenant.fullName }),
      message: t('tenants.deleteMessage'),
      onDelete: () => deleteTenant.run(tenant.id, onDeleted),
    });

  return (
    <RecordActions
      edit={{ label: t('tenants.edit'), onPress: () => router.push(`/tenants/${tenant.id}/edit`) }}
      title={tenant.fullName}
      actions={[
        {
          label: t(tenant.status === 'former' ? 'tenancy.changeLastDay' : 'tenancy.moveOut'),
          icon: 'exit-outline',
          onPress: () => router.push(`/tenants/${tenant.id}/move-out`),
        },
        tenant.status !== 'former' &&
          tenant.leaseEnd !== null && {
            label: t('tenancy.renewLease'),
            icon: 'refresh-outline',
            onPress: () => router.push(`/tenants/${tenant.id}/renew`),
          },
        tenant.depositSettledOn !== null && {
          label: t('tenancy.undoDeposit'),
          icon: 'arrow-undo-outline',
          onPress: confirmUndoDeposit,
        },
        missing.months.length > 0 && {
          label: t('tenancy.addEarlierMonths'),
          icon: 'time-outline',
          onPress: () => router.push(`/tenants/${tenant.id}/earlier-months`),
        },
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
      ]}
      remove={{ label: t('tenants.delete'), onPress: confirmDelete }}
    />
  );
}
