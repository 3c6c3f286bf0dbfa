import { View } from 'react-native';

/** Decoration only: the figures beside it say the same in words. */
export function ProgressBar({ part, whole }: { part: number; whole: number }) {
  const percent = whole > 0 ? Math.min((part / whole) * 100, 100) : 0;
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-muted-tint">
      <View className="h-full rounded-full bg-success" style={{ width: `${percent}%` }} />
    </View>
  );
}
