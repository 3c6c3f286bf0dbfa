import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { use } from 'react';

import { Onboarding } from '@/components/onboarding/onboarding';
import { ReduceMotionContext } from '@/components/ui/motion';
import { usePalette } from '@/lib/hooks/use-palette';
import { useSettings } from '@/lib/hooks/use-settings';

import { TabNavigation } from './tab-navigation';

/** Every route, once onboarding has chosen a currency to show them in. */
export function MainStack() {
  const palette = usePalette();
  const reduceMotion = use(ReduceMotionContext);
  if (!useSettings()) return <Onboarding />;

  return (
    <ThemeProvider
      value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } }}
    >
      <Stack
        screenOptions={{
          headerShown: false,
          animation: reduceMotion ? 'none' : 'default',
        }}
      />
      <TabNavigation />
    </ThemeProvider>
  );
}
