import { t } from '@/lib/i18n';
import { useServices } from '@/lib/services/services';
import { showToast } from '@/lib/stores/toast';

/** Opens a link in another app, or says that none can: a tablet may have no phone app. */
export function useOpenLink() {
  const { links } = useServices();
  return (url: string, onOpened?: () => void) =>
    void links
      .open(url)
      .then(onOpened, () => showToast({ kind: 'error', message: t('common.noAppForLink') }));
}
