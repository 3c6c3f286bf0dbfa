import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Row } from './row';

export type MenuRowProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
  badge?: ReactNode;
  onPress: () => void;
};

/** A row of a `MenuGroup` that opens something. */
export function MenuRow({ icon, tone, title, caption, badge, onPress }: MenuRowProps) {
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      captions={[caption]}
      trailing={
        <View className="flex-row items-center gap-1">
          {badge}
          <Icon name="chevron-forward" size={16} />
        </View>
      }
      onPress={onPress}
    />
  );
}
