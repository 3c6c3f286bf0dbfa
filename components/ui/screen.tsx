import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { Page, PageColumn, useScrollPadding } from './page';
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
        <PageColumn wide={wide}>
          <ScreenHeader {...header} />
          {children}
        </PageColumn>
      </ScrollView>
    </Page>
  );
}
