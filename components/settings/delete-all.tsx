import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Field } from '@/components/ui/form/field';
import { Input, InputFrame } from '@/components/ui/input';
import { MenuRow } from '@/components/ui/menu';
import { openTab } from '@/components/ui/navigation';
import { useDeleteAllData } from '@/lib/hooks/use-delete-all-data';
import { useHaptic } from '@/lib/hooks/use-haptic';
import { noteBackup } from '@/lib/stores/backup-status';
import { closeOverlay, openOverlay } from '@/lib/stores/overlay';

export function DeleteAllRow() {
  const { t } = useTranslation();
  const haptic = useHaptic();
  return (
    <MenuRow
      icon="trash"
      tone="danger"
      title={t('settings.deleteAll')}
      caption={t('settings.deleteAllCaption')}
      onPress={() => {
        haptic('warning');
        openOverlay(<DeleteAllDialog />);
      }}
    />
  );
}

function DeleteAllDialog() {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();
  const [typed, setTyped] = useState('');
  const word = t('settings.deleteWord');
  const label = t('settings.typeToConfirm', { word });

  function deleteEverything() {
    closeOverlay();
    openTab('/');
    deleteAllData.run(undefined, () => noteBackup(null));
  }

  return (
    <Dialog title={t('settings.deleteAllTitle')} message={t('settings.deleteAllMessage')}>
      <Field label={label}>
        <InputFrame>
          <Input
            aria-label={label}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </InputFrame>
      </Field>
      <Button
        label={t('settings.deleteEverything')}
        look="destructive"
        disabled={typed.trim().toUpperCase() !== word}
        onPress={deleteEverything}
      />
      <Button label={t('common.cancel')} look="outline" onPress={closeOverlay} />
    </Dialog>
  );
}
