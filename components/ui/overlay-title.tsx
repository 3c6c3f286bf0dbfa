import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/services/services';

import { Text } from './text';

/** Focus sent before the native view has mounted and slid in is dropped. */
const ON_SCREEN_MS = 300;

/** Takes the screen reader's focus when its sheet or dialog opens. */
export function OverlayTitle({ title }: { title: string }) {
  const ref = useRef<View>(null);
  const { focusScreenReader } = useServices();
  useEffect(() => {
    const timer = setTimeout(() => ref.current && focusScreenReader(ref.current), ON_SCREEN_MS);
    return () => clearTimeout(timer);
  }, [focusScreenReader]);

  return (
    <View ref={ref} accessible role="heading" className="shrink grow">
      <Text variant="statistic">{title}</Text>
    </View>
  );
}
