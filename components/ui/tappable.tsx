import { use, useState } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import { ReduceMotionContext } from './motion';

/** The base of everything that can be tapped: it has a role and shows that it is pressed. */
export function Tappable(props: Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'>) {
  const [isPressed, setIsPressed] = useState(false);
  const reduceMotion = use(ReduceMotionContext);
  const pressedStyle = reduceMotion ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role="button"
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={isPressed ? pressedStyle : undefined}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  shrunk: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
