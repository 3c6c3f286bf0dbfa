import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RowLimit } from '@/lib/hooks/use-row-limit';

import { Badge } from './badge';
import { type Action, Button } from './button';
import { RowsCard } from './card';
import { Text } from './text';

type Props = PropsWithChildren<{
  title: string;
  /** How many rows there are, shown or not. */
  count: number;
  emptyText?: string;
  add?: Action;
  rowLimit?: RowLimit;
}>;

/** A titled list of rows within a page, with its count and add button. */
export function Section({ title, count, emptyText, add, rowLimit, children }: Props) {
  const { t } = useTranslation();
  return (
    <View role="region" aria-label={title}>
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between">
        <View className="max-w-full flex-row items-center gap-2">
          <Text role="heading" variant="button" className="shrink">
            {title}
          </Text>
          {count > 0 && <Badge label={String(count)} />}
        </View>
        {add && <Button icon="add" {...add} look="quiet" small className="-mr-3" />}
      </View>
      <RowsCard>
        {count === 0 && (
          <Text variant="detail" tone="muted" className="p-4">
            {emptyText}
          </Text>
        )}
        {children}
        {rowLimit && count > rowLimit.limit && (
          <Button label={t('common.showMore')} look="quiet" small onPress={rowLimit.showMore} />
        )}
      </RowsCard>
    </View>
  );
}
