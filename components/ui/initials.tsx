import { clsx } from 'clsx';
import { View } from 'react-native';

import { initialsOf } from '@/lib/rules/text';

import { Text } from './text';

export function Initials({ name, large }: { name: string; large?: boolean }) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        large ? 'h-14 w-14 bg-accent-tint' : 'h-9 w-9 bg-muted-tint',
      )}
    >
      <Text
        variant={large ? 'statistic' : 'badge'}
        tone={large ? 'accent' : 'ink'}
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}
