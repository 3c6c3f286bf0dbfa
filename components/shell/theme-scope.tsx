import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';

import { useScheme } from '@/lib/hooks/use-palette';
import { usePreferences } from '@/lib/stores/preferences';
import { palettes } from '@/lib/theme/colors';

const asVariables = (palette: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color])));

const VARIABLES = { light: asVariables(palettes.light), dark: asVariables(palettes.dark) };

/** Gives the colour classes their values, and keeps the system's own controls in step. */
export function ThemeScope({ children }: PropsWithChildren) {
  const scheme = useScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <View style={VARIABLES[scheme]} className="flex-1 bg-page">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
