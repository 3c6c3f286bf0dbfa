import { useTranslation } from 'react-i18next';

import { type BillingOutcome, unlocksPro } from '@/lib/hooks/use-billing';
import { useHaptic } from '@/lib/hooks/use-haptic';
import { showToast } from '@/lib/stores/toast';

const NOT_FAULTS: BillingOutcome[] = ['cancelled', 'pending', 'nothingToRestore'];

/** A toast, because after a purchase the Paywall has already given way to what it was hiding. */
export function useShowOutcome() {
  const { t } = useTranslation();
  const haptic = useHaptic();
  return (outcome: BillingOutcome) => {
    const message = t(`paywall.outcomes.${outcome}`);
    if (NOT_FAULTS.includes(outcome)) return showToast({ kind: 'info', message });
    const kind = unlocksPro(outcome) ? 'success' : 'error';
    haptic(kind);
    showToast({ kind, message });
  };
}
