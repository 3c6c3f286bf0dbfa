import { clsx } from 'clsx';
import { usePathname, useSegments } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Floating } from '@/components/ui/floating';
import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { openTab } from '@/components/ui/navigation';
import { FORMS_GROUP, RAIL_WIDTH } from '@/components/ui/page';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useHaptic } from '@/lib/hooks/use-haptic';
import { useIsTablet } from '@/lib/hooks/use-is-tablet';

const TABS = [
  { name: 'dashboard', path: '/', icon: 'home' },
  { name: 'properties', path: '/properties', icon: 'business' },
  { name: 'expenses', path: '/expenses', icon: 'receipt' },
  { name: 'reports', path: '/reports', icon: 'document-text' },
  { name: 'more', path: '/more', icon: 'grid' },
] as const;

type Tab = (typeof TABS)[number];

/** A floating capsule on a phone and a side rail on a tablet, above every screen but forms. */
export function TabNavigation() {
  const isTablet = useIsTablet();
  const { top, left } = useSafeAreaInsets();
  const [group] = useSegments();
  const current = useCurrentTab();
  if (group === FORMS_GROUP) return null;

  const buttons = TABS.map((tab) => (
    <TabButton key={tab.name} tab={tab} isCurrent={tab === current} />
  ));
  return isTablet ? (
    <View
      className="absolute inset-y-0 left-0 border-r border-outline bg-card"
      style={{ width: RAIL_WIDTH + left, paddingLeft: left, paddingTop: top }}
    >
      <View className="items-center py-5">
        <Logo size={40} />
      </View>
      <View role="tablist" className="gap-1.5 px-2.5">
        {buttons}
      </View>
    </View>
  ) : (
    <Floating lift={12} role="tablist" className="max-w-[358px] flex-row rounded-full p-1.5">
      {buttons}
    </Floating>
  );
}

/** The tab last visited, which stays marked on the screens opened from it. Most are under More. */
function useCurrentTab() {
  const pathname = usePathname();
  const [current, setCurrent] = useState(
    TABS.find((tab) => pathname.startsWith(`${tab.path}/`)) ?? TABS.at(-1),
  );
  const shown = TABS.find((tab) => tab.path === pathname);
  if (shown && shown !== current) setCurrent(shown);
  return current;
}

function TabButton({ tab, isCurrent }: { tab: Tab; isCurrent: boolean }) {
  const { t } = useTranslation();
  const haptic = useHaptic();
  const label = t(`shell.tabs.${tab.name}`);
  return (
    <Tappable
      // iOS has no trait for a tab, and would read it with no role.
      role={Platform.select({ ios: 'button', default: 'tab' })}
      aria-label={label}
      aria-selected={isCurrent}
      // As in the system's own tab bars, labels keep their size and a long press enlarges them.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => {
        haptic('selection');
        openTab(tab.path);
      }}
      className={clsx(
        'min-w-11 items-center justify-center gap-0.5',
        useIsTablet() ? 'h-16 rounded-dialog' : 'h-[50px] grow rounded-full',
        isCurrent && 'bg-accent-fill',
      )}
    >
      <Icon
        name={isCurrent ? tab.icon : `${tab.icon}-outline`}
        color={isCurrent ? 'on-fill' : 'muted-text'}
        size={19}
      />
      <Text variant="tiny" tone={isCurrent ? 'onFill' : 'muted'} allowFontScaling={false}>
        {label}
      </Text>
    </Tappable>
  );
}
