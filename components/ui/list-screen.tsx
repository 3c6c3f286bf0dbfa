import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsTablet } from '@/lib/hooks/use-is-tablet';

import { GroupHeading } from './menu';
import { Page, useScrollPadding } from './page';
import { type HeaderProps, ScreenHeader } from './screen-header';

type Props<Item> = PropsWithChildren<HeaderProps> & {
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** The heading that an item goes under. Items come with each group together. */
  groupOf?: (item: Item) => string;
  /** Two cards to a row on a tablet. */
  wide?: boolean;
  onEndReached?: () => void;
};

const COLUMN = 'w-full max-w-readable gap-3 self-center pb-3';
const GRID_CELL = 'gap-3 px-1.5 pb-3';

/** A virtualised list of cards. Its children go between the title and the list. */
export function ListScreen<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  groupOf,
  onEndReached,
  wide,
  children,
  ...header
}: Props<Item>) {
  const isGrid = useIsTablet() && wide;
  const cell = isGrid ? GRID_CELL : COLUMN;

  function headingAbove(item: Item, previous: Item | undefined) {
    if (!groupOf || (previous && groupOf(previous) === groupOf(item))) return null;
    return <GroupHeading title={groupOf(item)} />;
  }

  return (
    <Page>
      <FlashList
        data={items}
        numColumns={isGrid ? 2 : 1}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View className={cell}>
            {headingAbove(item, items[index - 1])}
            {renderItem(item)}
          </View>
        )}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <View className={cell}>
            <ScreenHeader {...header} />
            {children}
          </View>
        }
        ListEmptyComponent={<View className={cell}>{empty}</View>}
        contentContainerStyle={useScrollPadding()}
        // Left on, it would follow a row that a new filter or a payment moves down the list.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Page>
  );
}
