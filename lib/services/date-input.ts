import type { Day } from '@/lib/rules/calendar';

/** The control inside a date field: it shows the day and opens the platform's picker. */
export type DateInputProps = {
  label: string;
  /** Empty when no day is chosen. */
  value: Day;
  invalid: boolean;
  clearable: boolean;
  onChange: (day: Day) => void;
};
