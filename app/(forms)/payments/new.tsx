import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NewPaymentForm } from '@/components/rent/new-payment-form';
import { EmptyState } from '@/components/ui/empty-state';
import { NotFound } from '@/components/ui/not-found';
import { Screen } from '@/components/ui/screen';
import { usePayers } from '@/lib/hooks/use-tenants';
import { monthParam } from '@/lib/validations/params';

export default function NewPaymentScreen() {
  const { t } = useTranslation();
  const { tenantId, propertyId, month } = useLocalSearchParams<{
    tenantId?: string;
    propertyId?: string;
    month?: string;
  }>();
  const payers = usePayers({ tenantId, propertyId });

  if (payers.length > 0)
    return <NewPaymentForm payers={payers} initialMonth={monthParam.parse(month)} />;
  if (tenantId) return <NotFound />;
  return (
    <Screen title={t('rent.record')}>
      <EmptyState
        icon="people-outline"
        title={t('rent.needsTenantTitle')}
        message={t('rent.needsTenantMessage')}
        action={{
          label: t('tenants.add'),
          onPress: () => router.replace({ pathname: '/tenants/new', params: { propertyId } }),
        }}
      />
    </Screen>
  );
}
