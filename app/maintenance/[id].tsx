import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { STATUS_LOOKS, useChangeStatus } from '@/components/maintenance/use-change-status';
import { useCostOffer } from '@/components/maintenance/use-cost-offer';
import { RecordMenu } from '@/components/pro-records/record-menu';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { TitledCard } from '@/components/ui/card';
import { Fact } from '@/components/ui/fact';
import { NotFound } from '@/components/ui/not-found';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { TextCard } from '@/components/ui/text-card';
import { useFormats } from '@/lib/hooks/use-formats';
import { useDeleteMaintenance, useMaintenanceDetails } from '@/lib/hooks/use-maintenance';
import { useCanUsePro } from '@/lib/stores/entitlement';

export default function MaintenanceRequestScreen() {
  const { t } = useTranslation();
  const { money, dates } = useFormats();
  const { id } = useLocalSearchParams<{ id: string }>();
  const request = useMaintenanceDetails(id);
  const remove = useDeleteMaintenance();
  const canUsePro = useCanUsePro();
  const { openMenu } = useChangeStatus();
  const { offerFor } = useCostOffer();
  if (!request) return <NotFound />;
  const { title, status, cost, closedOn, expenseId } = request;
  const offer = offerFor(request);

  return (
    <Screen
      title={title}
      subtitle={request.propertyName}
      badge={<Badge label={t(`maintenance.statuses.${status}`)} tone={STATUS_LOOKS[status].tone} />}
      actions={<RecordMenu feature="maintenance" id={id} title={title} remove={remove} />}
    >
      {offer && <Notice message={offer.message} actions={[offer.confirm]} />}
      {expenseId !== null && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          message={t('maintenance.costRecorded')}
          actions={[
            {
              label: t('maintenance.openExpense'),
              onPress: () => router.push(`/expenses/${expenseId}`),
            },
          ]}
        />
      )}
      <TitledCard title={t('maintenance.details')} icon="construct-outline">
        <Fact
          label={t('maintenance.priority')}
          value={t(`maintenance.priorities.${request.priority}`)}
        />
        <Fact label={t('tenants.tenant')} value={request.tenantName} />
        <Fact label={t('maintenance.openedOn')} value={dates.day(request.openedOn)} />
        <Fact label={t('maintenance.closedOn')} value={closedOn && dates.day(closedOn)} />
        {cost !== null && <Fact label={t('maintenance.cost')} value={money.format(cost)} />}
      </TitledCard>
      <TextCard title={t('maintenance.description')} text={request.description} />
      {canUsePro && (
        <Button label={t('maintenance.changeStatus')} onPress={() => openMenu(request)} />
      )}
    </Screen>
  );
}
