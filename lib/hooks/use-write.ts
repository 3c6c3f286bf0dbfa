import { useMutation } from '@tanstack/react-query';

import type { Database } from '@/lib/db/database';
import { t } from '@/lib/i18n';
import { describeError } from '@/lib/i18n/describe-error';
import type { Day } from '@/lib/rules/calendar';
import { noteChange } from '@/lib/stores/backup-status';
import { hideToast, showToast } from '@/lib/stores/toast';
import { refreshToday, useToday } from '@/lib/stores/today';

import { useDatabase } from './use-database';
import { useHaptic } from './use-haptic';

export const reportFailedWrite = (error: Error) =>
  showToast({ kind: 'error', message: t('common.notSaved', { cause: describeError(error) }) });

/** Runs one of the landlord's changes. Screens refresh after it, and a failure is shown. */
export function useWrite<Input, Result>(
  write: (db: Database, input: Input, today: Day) => Result | Promise<Result>,
) {
  const db = useDatabase();
  const haptic = useHaptic();
  const { mutateAsync } = useMutation({
    mutationFn: async (input: Input) => write(db, input, refreshToday()),
    onMutate: hideToast,
    onSuccess: () => {
      haptic('success');
      noteChange(useToday.getState());
    },
    onError: (error) => {
      haptic('error');
      reportFailedWrite(error);
    },
  });

  return {
    /** Rejects when the write fails, for callers that must know. */
    runAsync: (input: Input) => mutateAsync(input),
    /** `onDone` runs after a success, even if the write has taken its caller off the screen. */
    run: (input: Input, onDone?: (result: Result) => void) =>
      void mutateAsync(input).then(onDone, alreadyShown),
  };
}

const alreadyShown = () => undefined;
