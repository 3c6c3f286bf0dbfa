import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProAction } from '@/components/paywall/locks';
import { askToDelete } from '@/components/ui/dialog';
import { goBack } from '@/components/ui/navigation';
import { RecordActions } from '@/components/ui/record-actions';

import type { Feature } from './features';

type Deletable = {
  feature: Feature;
  id: string;
  remove: { run: (id: string, onDone: () => void) => void };
};

export function useDeleteRecordAction({ feature, id, remove }: Deletable) {
  const { t } = useTranslation();
  return {
    label: t(`${feature}.delete`),
    onPress: () =>
      askToDelete({
        title: t(`${feature}.deleteTitle`),
        message: t(`${feature}.deleteMessage`),
        onDelete: () => remove.run(id, goBack),
      }),
  };
}

/** Editing a Pro record needs Pro. Deleting one never does. */
export function RecordMenu({ title, ...record }: Deletable & { title: string }) {
  const { t } = useTranslation();
  const edit = useProAction({
    label: t(`${record.feature}.edit`),
    icon: 'create-outline',
    onPress: () => router.push(`/${record.feature}/${record.id}/edit`),
  });
  return <RecordActions title={title} edit={edit} remove={useDeleteRecordAction(record)} />;
}
