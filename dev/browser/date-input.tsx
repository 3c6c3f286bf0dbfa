import { InputFrame } from '@/components/ui/input';
import { useScheme } from '@/lib/hooks/use-palette';
import type { DateInputProps } from '@/lib/services/date-input';

export function BrowserDateInput({ label, value, invalid, onChange }: DateInputProps) {
  return (
    <InputFrame invalid={invalid}>
      <input
        type="date"
        aria-label={label}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className="min-h-11 min-w-0 flex-1 bg-transparent px-3 font-regular text-[14px] text-ink"
        style={{ colorScheme: useScheme() }}
      />
    </InputFrame>
  );
}
