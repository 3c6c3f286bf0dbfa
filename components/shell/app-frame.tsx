import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { MotionProvider } from '@/components/ui/motion';
import { loadStores } from '@/lib/stores/load-stores';
import { fonts } from '@/lib/theme/fonts';

import { ThemeScope } from './theme-scope';

/** What any screen needs, even the one that says the database would not open. */
export function AppFrame({ children }: PropsWithChildren) {
  const [hasFonts, fontError] = useFonts(fonts);
  const [hasStores, setHasStores] = useState(false);
  const isReady = hasStores && (hasFonts || fontError !== null);

  useEffect(() => {
    void loadStores().finally(() => setHasStores(true));
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <MotionProvider>
          <ThemeScope>{children}</ThemeScope>
        </MotionProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
