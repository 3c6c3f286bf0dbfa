import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { askToDelete } from '@/components/ui/dialog';
import { RecordActions } from '@/components/ui/record-actions';
import type { Property } from '@/lib/db/schema';
import { useCountPropertyRecords, useRemoveProperty } from '@/lib/hooks/use-properties';

export function PropertyActions({
  property,
  onDeleted,
}: {
  property: Property;
  onDeleted: () => void;
}) {
  const { t } = useTranslation();
  const countRecords = useCountPropertyRecords();
  const removeProperty = useRemoveProperty();

  function confirmDelete() {
    const records = countRecords(property.id)
      .filter(({ count }) => count > 0)
      .map(({ kind, count }) => t(`properties.records.${kind}`, { count }))
      .join(', ');
    askToDelete({
      title: t('properties.deleteTitle', { name: property.name }),
      message: records
        ? t('properties.deleteWithRecords', { records })
        : t('properties.deleteAlone'),
      onDelete: () => removeProperty.run(property.id, onDeleted),
    });
  }

  return (
    <RecordActions
      edit={{
        label: t('properties.edit'),
        onPress: () => router.push(`/properties/${property.id}/edit`),
      }}
      title={property.name}
      actions={[]}
      remove={{ label: t('properties.delete'), onPress: confirmDelete }}
    />
  );
}
