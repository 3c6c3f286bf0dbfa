import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { askToDelete } from '@/components/ui/dialog';
import { RecordActions } from '@/components/ui/record-actions';
import type { Property } from '@/lib/db/schema';
import {
  useCountPropertyRecords,
  useDeleteProperty,
  useMarkAsNotSold,
} from '@/lib/hooks/use-properties';
import { describeCounts } from '@/lib/i18n/describe-counts';

export function PropertyActions({
  property: { id, name, soldOn },
  onDeleted,
}: {
  property: Property;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const countRecords = useCountPropertyRecords();
  const deleteProperty = useDeleteProperty();
  const markAsNotSold = useMarkAsNotSold();
  const sell = {
    label: t(soldOn ? 'tenancy.changeSoldOn' : 'tenancy.markAsSold'),
    onPress: () => router.push(`/properties/${id}/sold`),
  };
  const unsell = { label: t('tenancy.markAsNotSold'), onPress: () => markAsNotSold.run(id) };

  function confirmDelete() {
    const records = describeCounts(countRecords(id));
    const warning = records
      ? t('properties.deleteWithRecords', { records })
      : t('properties.deleteAlone');
    askToDelete({
      title: t('properties.deleteTitle', { name }),
      message: soldOn ? warning : `${warning}\n\n${t('tenancy.soldInstead')}`,
      alternative: soldOn ? undefined : sell,
      onDelete: () => deleteProperty.run(id, onDeleted),
    });
  }

  return (
    <RecordActions
      title={name}
      edit={{ label: t('properties.edit'), onPress: () => router.push(`/properties/${id}/edit`) }}
      actions={[
        { ...sell, icon: 'pricetag-outline' },
        soldOn !== null && { ...unsell, icon: 'arrow-undo-outline' },
      ]}
      remove={{ label: t('properties.delete'), onPress: confirmDelete }}
    />
  );
}
