import { useTranslation } from 'react-i18next';

import { askToConfirm } from '@/components/ui/dialog';
import type { MaintenanceRequest } from '@/lib/db/schema';
import { useFormats } from '@/lib/hooks/use-formats';
import { useRecordMaintenanceCost } from '@/lib/hooks/use-maintenance';
import { unrecordedCost } from '@/lib/rules/maintenance';
import { showToast } from '@/lib/stores/toast';

/** The offer to record a finished job's cost as an expense. */
export function useCostOffer() {
  const { t } = useTranslation();
  const { money } = useFormats();
  const recordCost = useRecordMaintenanceCost();
  const sayRecorded = () => showToast({ kind: 'success', message: t('maintenance.costRecorded') });

  function offerFor(request: MaintenanceRequest) {
    const cost = unrecordedCost(request);
    if (cost === null) return null;
    return {
      message: t('maintenance.recordCostMessage', { amount: money.format(cost) }),
      confirm: {
        label: t('maintenance.recordCost'),
        onPress: () => recordCost.run(request.id, sayRecorded),
      },
    };
  }

  function askIfUnrecorded(request: MaintenanceRequest) {
    const offer = offerFor(request);
    if (offer)
      askToConfirm({
        ...offer,
        title: t('maintenance.recordCostTitle'),
        cancelLabel: t('common.notNow'),
      });
  }

  return { offerFor, askIfUnrecorded };
}
