import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page } from './page';
import { SheetHeader } from './sheet';

/** Covers the app with a picture or the camera, keeping the form beneath. Open it with `openOverlay`. */
export function FullScreen({
  title,
  buttons,
  children,
}: PropsWithChildren<{ title: string; buttons: ReactNode }>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page withoutRail>
      <View className="flex-1 pt-3" style={{ paddingBottom: bottom }}>
        <SheetHeader title={title} />
        <View className="flex-1 overflow-hidden bg-muted-tint">{children}</View>
        <View className="w-full max-w-readable flex-row flex-wrap gap-2 self-center p-4">
          {buttons}
        </View>
      </View>
    </Page>
  );
}
