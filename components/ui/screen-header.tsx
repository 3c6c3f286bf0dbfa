import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { goBack } from './navigation';
import { PaneContext } from './page';
import { Text } from './text';

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  badge?: ReactNode;
  /** Icon buttons for the top corner. */
  actions?: ReactNode;
  /** A tab's own screen has no back button. */
  isTab?: boolean;
};

export function ScreenHeader({ title, subtitle, badge, actions, isTab }: HeaderProps) {
  const { t } = useTranslation();
  const hasBack = use(PaneContext) !== 'detail' && !isTab;
  const heading = title !== undefined && (
    <View className="gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text role="heading" variant="title" className="max-w-full">
          {title}
        </Text>
        {badge}
      </View>
      {subtitle !== undefined && (
        <Text variant="detail" tone="muted">
          {subtitle}
        </Text>
      )}
    </View>
  );

  return (
    <View className="mb-1 gap-4">
      <View className="min-h-11 flex-row items-start gap-2">
        <View className="flex-1">
          {hasBack ? (
            <IconButton label={t('common.back')} icon="arrow-back" onPress={goBack} />
          ) : (
            heading
          )}
        </View>
        {actions}
      </View>
      {hasBack && heading}
    </View>
  );
}
