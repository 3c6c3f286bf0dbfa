import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowsCard } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export function Article({
  name,
  subtitle,
}: {
  name: 'about' | 'privacy' | 'terms';
  subtitle?: string;
}) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`articles.${name}.title`)} subtitle={subtitle}>
      <RowsCard>
        {t(`articles.${name}.sections`, { returnObjects: true }).map(({ title, text }) => (
          <View key={title} className="gap-1.5 p-4">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted">{text}</Text>
          </View>
        ))}
      </RowsCard>
    </Screen>
  );
}
