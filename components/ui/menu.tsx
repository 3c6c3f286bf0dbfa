import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';

import { RowsCard } from './card';
import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Row } from './row';
import { Text } from './text';

type MenuRowProps = {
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

/** Rows that lead elsewhere, under a small heading. */
export function MenuGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <GroupHeading title={title} />
      <RowsCard>{children}</RowsCard>
    </View>
  );
}

export function GroupHeading({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" tone="muted" className="mt-2">
      {title}
    </Text>
  );
}
