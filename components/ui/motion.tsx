import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  ReducedMotionConfig,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

export const ReduceMotionContext = createContext(false);

/** Follows the system's setting while the app runs. Reanimated alone reads it only at launch. */
export function MotionProvider({ children }: PropsWithChildren) {
  const [reduceMotion, setReduceMotion] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, []);

  const hasChanged = reduceMotion !== useReducedMotion();
  return (
    <ReduceMotionContext value={reduceMotion}>
      {hasChanged && (
        <ReducedMotionConfig mode={reduceMotion ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ReduceMotionContext>
  );
}

const STAGGER_MS = 40;
const LAST_STAGGERED = 4;

/** Fades and rises once, on mount. It starts half visible, so that no figure waits to be read. */
export function RiseIn({ order, children }: PropsWithChildren<{ order: number }>) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withDelay(Math.min(order, LAST_STAGGERED) * STAGGER_MS, withTiming(1, { duration: 200 })),
    );
  }, [order, progress]);

  const style = useAnimatedStyle(() => ({
    opacity: 0.5 + progress.get() / 2,
    transform: [{ translateY: 8 * (1 - progress.get()) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
