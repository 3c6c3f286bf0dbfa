import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAddPropertyAction } from '@/components/properties/use-add-property-action';
import { openActions } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/button';

export function QuickAddButton() {
  const { t } = useTranslation();
  const addProperty = useAddPropertyAction();
  const showChoices = () =>
    openActions({
      title: t('dashboard.quickAdd'),
      actions: [
        {
          label: t('rent.record'),
          icon: 'cash-outline',
          onPress: () => router.push('/payments/new'),
        },
        {
          label: t('expenses.add'),
          icon: 'receipt-outline',
          onPress: () => router.push('/expenses/new'),
        },
        {
          label: t('tenants.add'),
          icon: 'person-add-outline',
          onPress: () => router.push('/tenants/new'),
        },
        { ...addProperty, icon: 'home-outline' },
      ],
    });
  return (
    <IconButton label={t('dashboard.quickAdd')} icon="add" look="primary" onPress={showChoices} />
  );
}
