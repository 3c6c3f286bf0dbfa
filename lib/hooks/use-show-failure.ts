import { describeError } from '@/lib/i18n/describe-error';
import { showToast } from '@/lib/stores/toast';

import { useHaptic } from './use-haptic';

/** For what fails without being a write: picking, exporting or sharing a file. */
export function useShowFailure() {
  const haptic = useHaptic();
  return (error: Error) => {
    haptic('error');
    showToast({ kind: 'error', message: describeError(error) });
  };
}
