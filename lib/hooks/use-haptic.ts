import type { Haptics } from '@/lib/services/haptics';
import { useServices } from '@/lib/services/services';
import { usePreferences } from '@/lib/stores/preferences';

export function useHaptic() {
  const { haptics } = useServices();
  return (kind: keyof Haptics) => {
    if (usePreferences.getState().hapticsOn) void haptics[kind]();
  };
}
