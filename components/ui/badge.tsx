import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINTS } from './tones';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'muted', icon }: Props) {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-full px-2 py-[3px]',
        TINTS[tone],
      )}
    >
      {icon && <Icon name={icon} color={`${tone}-text`} size={11} />}
      <Text variant="badge" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
