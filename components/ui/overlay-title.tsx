import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useServices } from '@/lib/services/services';

import { Text } from './text';

/** Takes the screen reader's focus when its sheet or dialog opens. */
export function OverlayTitle({ title }: { title: string }) {
  const ref = useRef<View>(null);
  const { focusScreenReader } = useServices();
  useEffect(() => {
    if (ref.current) focusScreenReader(ref.current);
  }, [focusScreenReader]);

  return (
    <View ref={ref} accessible role="heading" className="shrink grow">
      <Text variant="statistic">{title}</Text>
    </View>
  );
}
