import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { useOverlay } from '@/lib/stores/overlay';

/**
 * Draws the open sheet or dialog above its children. The app presents no native modal, so nothing
 * can cover a sheet, and a share sheet or picker can open the moment one closes.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const { content, key, dismiss } = useOverlay();
  const isOpen = content !== null;

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, dismiss]);

  return (
    <>
      <View aria-hidden={isOpen} collapsable={false} className="flex-1">
        {children}
      </View>
      {isOpen && (
        <View
          key={key}
          collapsable={false}
          onAccessibilityEscape={dismiss}
          className="absolute inset-0"
        >
          {content}
        </View>
      )}
    </>
  );
}
