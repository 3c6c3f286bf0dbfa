import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTablet } from '@/lib/hooks/use-is-tablet';

/** Side by side on a tablet, and one above the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isTablet = useIsTablet();
  const column = clsx('gap-3', isTablet && 'flex-1');
  return (
    <View className={isTablet ? 'flex-row items-start gap-4' : 'gap-3'}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
}
