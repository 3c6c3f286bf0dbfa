import { clsx } from 'clsx';
import { useRoute } from 'expo-router';
import { createContext, type PropsWithChildren, use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/lib/hooks/use-is-tablet';

/** The routes that have no tab bar or side rail. */
export const FORMS_GROUP = '(forms)';

export const PAGE_MARGIN = 16;
export const RAIL_WIDTH = 96;
/** From the safe area to the top of the floating tab bar. */
export const TAB_BAR_SPACE = 76;

/** Which half of a tablet's split view a screen is in, if any. */
export const PaneContext = createContext<'list' | 'detail' | null>(null);

/** Keeps a screen clear of the status bar, the notch and the side rail. */
export function Page({ withoutRail, children }: PropsWithChildren<{ withoutRail?: boolean }>) {
  const isForm = useRoute().name.startsWith(FORMS_GROUP);
  const { top, left, right } = useSafeAreaInsets();
  const hasRail = useIsTablet() && !isForm && !withoutRail;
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

/** Centres a page's cards at a readable width, or a wide one for columns and tables. */
export function PageColumn({ wide, children }: PropsWithChildren<{ wide?: boolean }>) {
  return (
    <View className={clsx('w-full gap-3 self-center', wide ? 'max-w-page' : 'max-w-readable')}>
      {children}
    </View>
  );
}
