import { useColorScheme } from 'react-native';

import { usePreferences } from '@/lib/stores/preferences';
import { palettes } from '@/lib/theme/colors';

export function useScheme() {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

/** For the few props that take a colour and not a class. */
export const usePalette = () => palettes[useScheme()];
