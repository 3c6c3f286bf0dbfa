import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TINTS } from './tones';

type Props = { message: string; tone?: Tone; icon?: IconName; actions?: Action[] };

/** A tinted banner: something worth knowing, and what can be done about it. */
export function Notice({ message, tone = 'info', icon = 'information-circle', actions }: Props) {
  return (
    <View className={clsx('gap-2.5 rounded-card p-3.5', TINTS[tone])}>
      <View className="flex-row gap-2.5">
        <Icon name={icon} color={`${tone}-text`} />
        <Text variant="detail" className="flex-1">
          {message}
        </Text>
      </View>
      {actions && (
        <View className="flex-row flex-wrap gap-2">
          {actions.map((action) => (
            <Button key={action.label} {...action} look="outline" small />
          ))}
        </View>
      )}
    </View>
  );
}
