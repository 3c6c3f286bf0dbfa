import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import { Icon, type IconName } from './icon';
import { TINTS } from './tones';

export function IconTile({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  return (
    <View className={clsx('h-9 w-9 items-center justify-center rounded-field', TINTS[tone])}>
      <Icon name={icon} color={`${tone}-text`} />
    </View>
  );
}
