import { useTranslation } from 'react-i18next';

import { useBackUp } from '@/components/backup/use-back-up';
import { useRestore } from '@/components/backup/use-restore';
import { MenuGroup, MenuRow } from '@/components/ui/menu';
import { useFormats } from '@/lib/hooks/use-formats';
import { useBackupStatus } from '@/lib/stores/backup-status';

import { DeleteAllRow } from './delete-all';

export function DataSettings() {
  const { t } = useTranslation();
  const { dates } = useFormats();
  const { lastBackupOn } = useBackupStatus();
  return (
    <MenuGroup title={t('settings.groups.data')}>
      <MenuRow
        icon="archive"
        title={t('backup.backUp')}
        caption={
          lastBackupOn ? t('backup.last', { date: dates.day(lastBackupOn) }) : t('backup.never')
        }
        onPress={useBackUp()}
      />
      <MenuRow
        icon="download"
        title={t('backup.restore')}
        caption={t('backup.restoreCaption')}
        onPress={useRestore()}
      />
      <DeleteAllRow />
    </MenuGroup>
  );
}
