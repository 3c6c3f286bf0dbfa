import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { catchUp } from '@/lib/db/catch-up';
import { shiftDay, toDate } from '@/lib/rules/calendar';
import { refreshToday, useToday } from '@/lib/stores/today';

import { useDatabase } from './use-database';
import { useOnForeground } from './use-on-foreground';
import { reportFailedWrite } from './use-write';

/** A timer can fire a little early, which would still be yesterday. */
const PAST_MIDNIGHT_MS = 1000;

/** Not a write of the landlord's, so it gives no haptic and asks for no backup. */
export function useCatchUpNow(onSettled?: () => void) {
  const db = useDatabase();
  return useMutation({
    mutationFn: async () => catchUp(db, refreshToday()),
    onError: reportFailedWrite,
    onSettled,
  });
}

/** Catches up at launch, on return to the foreground and at midnight. False until it first has. */
export function useCatchUp() {
  const today = useToday();
  const [hasRun, setHasRun] = useState(false);
  const { mutate } = useCatchUpNow(() => setHasRun(true));

  useOnForeground(mutate);

  useEffect(() => {
    const untilMidnight = toDate(shiftDay(today, 1)).getTime() - Date.now();
    const timer = setTimeout(() => mutate(), untilMidnight + PAST_MIDNIGHT_MS);
    return () => clearTimeout(timer);
  }, [today, mutate]);

  return hasRun;
}
