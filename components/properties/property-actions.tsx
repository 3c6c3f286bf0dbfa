import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MoreButton } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/button';
import { askToConfirm } from '@/components/ui/dialog';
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
    askToConfirm({
      title: t('properties.deleteTitle', { name: property.name }),
      message: records
        ? t('properties.deleteWithRecords', { records })
        : t('properties.deleteAlone'),
      destructive: true,
      confirm: {
        label: t('common.delete'),
        onPress: () => removeProperty.run(property.id, onDeleted),
      },
    });
  }

  return (
    <>
      <IconButton
        label={t('properties.edit')}
        icon="create-outline"
        onPress={() => router.push(`/properties/${property.id}/edit`)}
      />
      <MoreButton
        title={property.name}
        actions={[
          {
            label: t('properties.delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: confirmDelete,
          },
        ]}
      />
    </>
  );
}
