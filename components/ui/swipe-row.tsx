import { type PropsWithChildren, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Text } from './text';

/** A swipe to the left does what the label says. Its children must offer the same as a button. */
export function SwipeRow({
  label,
  onSwipe,
  children,
}: PropsWithChildren<{ label: string; onSwipe: () => void }>) {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      // A drag to the right is left to the system's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      onSwipeableOpen={() => {
        swipeable.current?.reset();
        onSwipe();
      }}
      renderRightActions={() => (
        <View aria-hidden className="justify-center bg-accent-fill px-5">
          <Text variant="label" tone="onFill" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      )}
    >
      <View className="flex-row items-center bg-card">{children}</View>
    </Swipeable>
  );
}
