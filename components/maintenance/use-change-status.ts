import { useTranslation } from 'react-i18next';

import { openActions } from '@/components/ui/action-sheet';
import type { MaintenanceRequest } from '@/lib/db/schema';
import { useSetMaintenanceStatus } from '@/lib/hooks/use-maintenance';
import { showToast } from '@/lib/stores/toast';
import { MAINTENANCE_STATUSES } from '@/lib/validations/maintenance';

import { useCostOffer } from './use-cost-offer';

export const STATUS_LOOKS = {
  open: { icon: 'alert-circle', tone: 'warning' },
  inProgress: { icon: 'construct', tone: 'info' },
  waiting: { icon: 'hourglass', tone: 'muted' },
  done: { icon: 'checkmark-circle', tone: 'success' },
} as const;

export function useChangeStatus() {
  const { t } = useTranslation();
  const setStatus = useSetMaintenanceStatus();
  const { askIfUnrecorded } = useCostOffer();

  function moveTo({ id, title }: MaintenanceRequest, status: MaintenanceRequest['status']) {
    setStatus.run({ id, status }, (moved) => {
      showToast({
        kind: 'success',
        message: t('maintenance.moved', { title, status: t(`maintenance.statuses.${status}`) }),
      });
      askIfUnrecorded(moved);
    });
  }

  function openMenu(request: MaintenanceRequest) {
    openActions({
      title: request.title,
      actions: MAINTENANCE_STATUSES.filter((status) => status !== request.status).map((status) => ({
        label: t(`maintenance.moves.${status}`),
        icon: `${STATUS_LOOKS[status].icon}-outline`,
        onPress: () => moveTo(request, status),
      })),
    });
  }

  return { moveTo, openMenu };
}
