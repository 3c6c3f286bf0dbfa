import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type Props = PropsWithChildren<{ eyebrow: string; title: string; message: string }>;

/** Opens a screen that introduces something: its children in glowing rings, above a headline. */
export function Hero({ eyebrow, title, message, children }: Props) {
  return (
    <View className="items-center gap-3 py-4">
      <View className="mb-2 h-40 w-40 items-center justify-center">
        <View className="absolute h-40 w-40 rounded-full bg-accent opacity-5" />
        <View className="absolute h-32 w-32 rounded-full bg-accent opacity-10" />
        <View className="h-24 w-24 items-center justify-center rounded-full bg-accent-tint">
          {children}
        </View>
      </View>
      <Text variant="overline" tone="accent" className="text-center">
        {eyebrow}
      </Text>
      <Text role="heading" variant="display" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-xs text-center">
        {message}
      </Text>
    </View>
  );
}
