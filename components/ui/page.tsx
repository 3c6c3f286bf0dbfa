import { createContext, type PropsWithChildren, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/lib/hooks/use-is-tablet';

export const PAGE_MARGIN = 16;
export const RAIL_WIDTH = 96;
/** From the safe area to the top of the floating tab bar. */
export const TAB_BAR_SPACE = 76;

/** Which half of a tablet's split view a screen is in, if any. */
export const PaneContext = createContext<'list' | 'detail' | null>(null);

/** Keeps a screen clear of the status bar, the notch and, unless it is a form, the side rail. */
export function Page({ isForm, children }: PropsWithChildren<{ isForm?: boolean }>) {
  const { top, left, right } = useSafeAreaInsets();
  const hasRail = useIsTablet() && !isForm;
  const isInsidePage = use(PaneContext) !== null;
  const padding = {
    paddingTop: top,
    paddingLeft: left + (hasRail ? RAIL_WIDTH : 0),
    paddingRight: right,
  };
  return (
    <View className="flex-1 bg-page" style={isInsidePage ? undefined : padding}>
      {children}
    </View>
  );
}

/** Margins for what scrolls, with room below so that the tab bar never covers the last row. */
export function useScrollPadding() {
  const { bottom } = useSafeAreaInsets();
  const tabBarSpace = useIsTablet() ? 0 : TAB_BAR_SPACE;
  return { padding: PAGE_MARGIN, paddingBottom: PAGE_MARGIN + bottom + tabBarSpace };
}
