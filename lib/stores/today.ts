import { create } from 'zustand';

import { type Day, toDay } from '@/lib/rules/calendar';

/** The phone's local day, as screens show it. */
export const useToday = create<Day>(() => toDay(new Date()));

export function refreshToday() {
  useToday.setState(toDay(new Date()));
  return useToday.getState();
}
