import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Page, useScrollPadding } from './page';
import { type HeaderProps, ScreenHeader } from './screen-header';

type Props<Item> = PropsWithChildren<HeaderProps> & {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
};

const COLUMN = 'w-full max-w-readable gap-3 self-center pb-3';

/** A virtualised list of cards. Its children go between the title and the list. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  children,
  ...header
}: Props<Item>) {
  return (
    <Page>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View className={COLUMN}>{renderItem(item)}</View>}
        ListHeaderComponent={
          <View className={COLUMN}>
            <ScreenHeader {...header} />
            {children}
          </View>
        }
        ListEmptyComponent={<View className={COLUMN}>{empty}</View>}
        contentContainerStyle={useScrollPadding()}
        // Left on, it would follow a row that a new filter or a payment moves down the list.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Page>
  );
}
