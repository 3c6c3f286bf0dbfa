import { clsx } from 'clsx';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/lib/hooks/use-palette';

/** A centred surface, `lift` points above the safe area. Nothing else casts a shadow. */
export function Floating({
  lift,
  className,
  ...props
}: Omit<ViewProps, 'style'> & { lift: number }) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-0 items-center px-2"
      style={[styles.passTouches, { bottom: bottom + lift }]}
    >
      <View
        className={clsx('w-full border border-outline bg-card', className)}
        style={{ boxShadow: `0 8px 24px ${palette.shadow}` }}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ passTouches: { pointerEvents: 'box-none' } });
