import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page, PAGE_MARGIN, PageColumn } from '../page';

/** Room under the focused field for its error. */
const ERROR_SPACE = 48;

/** A page with no tab bar, whose footer stays on screen above the keyboard. */
export function FormPage({
  footer,
  wide,
  children,
}: PropsWithChildren<{ footer: ReactNode; wide?: boolean }>) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Page withoutRail>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + ERROR_SPACE}
        contentContainerStyle={{ padding: PAGE_MARGIN }}
        keyboardShouldPersistTaps="handled"
      >
        <PageColumn wide={wide}>{children}</PageColumn>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          className="border-t border-outline bg-card px-4"
          style={{ paddingBottom: bottom }}
        >
          <View className="w-full max-w-readable gap-1 self-center py-3">{footer}</View>
        </View>
      </KeyboardStickyView>
    </Page>
  );
}
