import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { Page, useScrollPadding } from './page';
import { type HeaderProps, ScreenHeader } from './screen-header';

/** A scrolling page of cards. `wide` is for one that lays itself out in columns on a tablet. */
export function Screen({
  wide,
  children,
  ...header
}: PropsWithChildren<HeaderProps & { wide?: boolean }>) {
  return (
    <Page>
      <ScrollView contentContainerStyle={useScrollPadding()} keyboardShouldPersistTaps="handled">
        <View className={clsx('w-full gap-3 self-center', wide ? 'max-w-page' : 'max-w-readable')}>
          <ScreenHeader {...header} />
          {children}
        </View>
      </ScrollView>
    </Page>
  );
}
