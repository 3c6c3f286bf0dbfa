import { clsx } from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

export function Card({ className, ...props }: ViewProps) {
  return (
    <View
      className={clsx('overflow-hidden rounded-card border border-outline bg-card', className)}
      {...props}
    />
  );
}

export const Divider = () => <View className="h-px bg-outline" />;

/** A card with a line between each child and the next. */
export function RowsCard({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

type TitledCardProps = PropsWithChildren<{ title: string; icon: IconName; trailing?: ReactNode }>;

/** A group of fields or facts under a heading. */
export function TitledCard({ title, icon, trailing, children }: TitledCardProps) {
  return (
    <Card className="gap-4 p-4">
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={16} />
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        {trailing && <View className="-my-3 -mr-2">{trailing}</View>}
      </View>
      {children}
    </Card>
  );
}
