import { View } from 'react-native';

import { type Action, Button } from './button';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = { icon: IconName; title: string; message: string; action?: Action };

export function EmptyState({ icon, title, message, action }: Props) {
  return (
    <Card className="items-center gap-2 px-6 py-8">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-dialog bg-accent-tint">
        <Icon name={icon} color="accent-text" size={26} />
      </View>
      <Text role="heading" variant="statistic" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-sm text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-3" />}
    </Card>
  );
}
